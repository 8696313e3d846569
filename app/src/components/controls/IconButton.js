import { floatingShadow, MIN_TARGET_SIZE, radius } from '../../constants/theme';
import { createStylesHook } from '../../context/ThemeContext';
import Icon from '../ui/Icon';
import Touchable from './Touchable';

/** `label` is for screen readers. `variant` is 'plain', 'floating' (over a photo or map), 'tinted' or 'filled'. */
export default function IconButton({
  icon,
  label,
  variant = 'plain',
  color,
  style,
  children,
  ...pressableProps
}) {
  const styles = useStyles();
  const defaultColor = { tinted: 'primary', filled: 'onFill' }[variant];
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, styles[variant], pressableProps.disabled && styles.disabled, style]}
      {...pressableProps}
    >
      <Icon name={icon} size={22} color={color ?? defaultColor} />
      {children}
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  button: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    borderRadius: radius.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
  floating: {
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    ...floatingShadow,
  },
  tinted: { backgroundColor: colors.primaryTint },
  filled: { backgroundColor: colors.primaryFill },
  disabled: { opacity: 0.4 },
}));
