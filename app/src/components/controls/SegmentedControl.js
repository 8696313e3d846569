import { MIN_TARGET_SIZE, radius, spacing } from '../../constants/theme';
import { createStylesHook } from '../../context/ThemeContext';
import Icon from '../ui/Icon';
import Row from '../ui/Row';
import Text from '../ui/Text';
import Touchable from './Touchable';

/** A single choice among two or three `options`, each `{ value, label, icon }`. */
export default function SegmentedControl({ options, value, onChange }) {
  const styles = useStyles();
  return (
    <Row gap={null} align="stretch" style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? 'primary' : 'secondary';
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            style={[styles.segment, isSelected && styles.selected]}
            onPress={() => onChange(option.value)}
          >
            {option.icon && <Icon name={option.icon} size={18} color={color} />}
            <Text variant="label" color={color}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  track: { padding: 2, borderRadius: radius.control + 2, backgroundColor: colors.border },
  segment: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: MIN_TARGET_SIZE,
    borderRadius: radius.control,
  },
  selected: { backgroundColor: colors.surface },
}));
