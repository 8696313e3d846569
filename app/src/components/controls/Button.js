import { useRef } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { CONTROL_HEIGHT, MIN_TARGET_SIZE, radius, spacing } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { joinDetails } from '../../utils/text';
import Icon from '../ui/Icon';
import Text from '../ui/Text';
import Touchable from './Touchable';

const VARIANTS = {
  primary: { fill: 'primaryFill', color: 'onFill' },
  secondary: { fill: 'muted', color: 'text' },
  tinted: { fill: 'primaryTint', color: 'primary' },
  destructive: { fill: 'errorFill', color: 'onFill' },
  destructiveTinted: { fill: 'errorTint', color: 'error' },
  inverse: { fill: 'onFill', color: 'primaryFill' },
  text: { color: 'primary' },
  destructiveText: { color: 'error' },
};

/**
 * `value`, such as a total, is shown at the end. If `onPress` returns a promise, further presses are ignored
 * until it settles, including those that arrive before `loading` has rendered.
 */
export default function Button({
  label,
  value,
  icon,
  leading,
  variant = 'primary',
  compact = false,
  grow = false,
  loading = false,
  disabled = false,
  onPress,
  style,
  ...pressableProps
}) {
  const { colors } = useTheme();
  const isHandlingPress = useRef(false);
  const { fill, color } = disabled
    ? { fill: VARIANTS[variant].fill && 'border', color: 'hint' }
    : VARIANTS[variant];
  const textVariant = compact ? 'label' : 'subtitle';

  async function handlePress() {
    if (isHandlingPress.current) return;
    isHandlingPress.current = true;
    try {
      await onPress();
    } finally {
      isHandlingPress.current = false;
    }
  }

  return (
    <Touchable
      aria-label={joinDetails(label, value)}
      aria-busy={loading}
      disabled={disabled || loading}
      style={[
        styles.button,
        compact && styles.compact,
        grow && styles.grow,
        { backgroundColor: colors[fill] },
        style,
      ]}
      onPress={() => {
        handlePress();
      }}
      {...pressableProps}
    >
      {loading && <ActivityIndicator aria-hidden color={colors[color]} />}
      {!loading && (icon ? <Icon name={icon} size={compact ? 18 : 20} color={color} /> : leading)}
      <Text
        variant={textVariant}
        color={color}
        align={value ? 'start' : 'center'}
        grow={Boolean(value)}
        style={styles.label}
      >
        {label}
      </Text>
      {Boolean(value) && (
        <Text variant={textVariant} color={color}>
          {value}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
  },
  compact: { minHeight: MIN_TARGET_SIZE, paddingHorizontal: spacing.md },
  grow: { flex: 1 },
  label: { flexShrink: 1 },
});
