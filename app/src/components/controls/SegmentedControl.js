import { MIN_TARGET_SIZE, radius, spacing } from '../../constants/theme';
import { createStylesHook } from '../../context/ThemeContext';
import Icon from '../ui/Icon';
import Row from '../ui/Row';
import Text from '../ui/Text';
import Touchable from './Touchable';

const MAX_SEGMENTS_WITH_ICONS = 3;

/** A single choice among a few `options`, each `{ value, label, shortLabel, icon }`. */
export default function SegmentedControl({ options, value, onChange }) {
  const styles = useStyles();
  const showsIcons = options.length <= MAX_SEGMENTS_WITH_ICONS;
  return (
    <Row gap={null} align="stretch" style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? 'primary' : 'secondary';
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            style={[styles.segment, isSelected && styles.selected]}
            onPress={() => onChange(option.value)}
          >
            {showsIcons && option.icon && <Icon name={option.icon} size={18} color={color} />}
            <Text variant="label" color={color} align="center" style={styles.label}>
              {option.shortLabel ?? option.label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  track: {
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
  segment: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: MIN_TARGET_SIZE,
    margin: -1,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radius.control,
  },
  selected: { borderColor: colors.primaryFill, backgroundColor: colors.primaryTint },
  label: { flexShrink: 1 },
}));
