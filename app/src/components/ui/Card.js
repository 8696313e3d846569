import { View } from 'react-native';

import { radius, spacing } from '../../constants/theme';
import { createStylesHook, useTheme } from '../../context/ThemeContext';
import Touchable from '../controls/Touchable';

/** `highlight` is the color of a thick border, such as 'primaryFill' or 'error'. */
export default function Card({ gap = 'md', padded = true, highlight, onPress, style, ...viewProps }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const cardStyle = [
    styles.card,
    padded && { padding: spacing.lg, gap: spacing[gap] },
    highlight && { borderWidth: 2, borderColor: colors[highlight] },
    style,
  ];

  if (onPress) return <Touchable style={cardStyle} onPress={onPress} {...viewProps} />;
  return <View style={cardStyle} {...viewProps} />;
}

const useStyles = createStylesHook(({ colors }) => ({
  card: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
}));
