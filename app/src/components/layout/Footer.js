import { View } from 'react-native';

import { spacing } from '../../constants/theme';
import { createStylesHook } from '../../context/ThemeContext';

/** The bar below scrolling content that holds the primary action. */
export default function Footer({ bottomInset, children }) {
  const styles = useStyles();
  return <View style={[styles.footer, { paddingBottom: bottomInset + spacing.md }]}>{children}</View>;
}

const useStyles = createStylesHook(({ colors }) => ({
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
