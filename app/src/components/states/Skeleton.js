import { useEffect } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { radius } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';

/** A pulsing block that stands for content which is loading. `shape` is a key of `radius`. */
export default function Skeleton({ width, height = 14, shape = 'tag', style }) {
  const { colors } = useTheme();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      style={[
        { width, height, borderRadius: radius[shape], backgroundColor: colors.border },
        style,
        pulseStyle,
      ]}
    />
  );
}
