import { selectionAsync } from 'expo-haptics';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { radius, spacing } from '../../constants/theme';
import { createStylesHook, useTheme } from '../../context/ThemeContext';
import Touchable from './Touchable';

const THUMB_TRAVEL = 20;

/** A switch. The native Switch mirrors by I18nManager, which is stale until the next launch. */
export default function Toggle({ label, value, onChange, disabled = false }) {
  const styles = useStyles();
  const { isRtl } = useTheme();
  const offset = value ? THUMB_TRAVEL * (isRtl ? -1 : 1) : 0;
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(offset, { duration: 150 }) }],
  }));

  function handlePress() {
    selectionAsync();
    onChange(!value);
  }

  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      hitSlop={spacing.sm}
      style={[styles.track, value && styles.checked, disabled && styles.disabled]}
      onPress={handlePress}
    >
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  track: { width: 52, height: 32, padding: 3, borderRadius: radius.full, backgroundColor: colors.hint },
  checked: { backgroundColor: colors.successFill },
  disabled: { opacity: 0.5 },
  thumb: { width: 26, height: 26, borderRadius: radius.full, backgroundColor: colors.onFill },
}));
