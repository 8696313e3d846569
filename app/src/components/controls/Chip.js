import { radius, spacing } from '../../constants/theme';
import { createStylesHook } from '../../context/ThemeContext';
import Art from '../ui/Art';
import Icon from '../ui/Icon';
import Text from '../ui/Text';
import Touchable from './Touchable';

/** A pill. With `role` 'radio' or 'checkbox', `selected` is announced as its checked state. */
export default function Chip({
  label,
  icon,
  art,
  endIcon,
  selected = false,
  role = 'button',
  ...pressableProps
}) {
  const styles = useStyles();
  const color = selected ? 'onFill' : 'secondary';
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : selected}
      hitSlop={spacing.xs}
      style={[styles.chip, art && styles.illustrated, selected && styles.selected]}
      {...pressableProps}
    >
      {art && <Art name={art} size={22} />}
      {icon && <Icon name={icon} size={16} color={color} />}
      <Text weight={selected ? 'semibold' : 'medium'} color={color} numberOfLines={1}>
        {label}
      </Text>
      {endIcon && <Icon name={endIcon} size={16} color={color} />}
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 36,
    paddingHorizontal: 14,
    borderRadius: radius.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  illustrated: { paddingStart: 10 },
  selected: { borderColor: colors.primaryFill, backgroundColor: colors.primaryFill },
}));
