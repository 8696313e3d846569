import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';

/** A page-wide horizontal row. It is a ScrollView because a horizontal FlatList reads the stale I18nManager.isRTL. */
export default function HorizontalScroll({ gap = 'sm', style, ...scrollProps }) {
  const { direction } = useTheme();
  return (
    <ScrollView
      key={direction}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.scroll, style]}
      contentContainerStyle={[styles.content, { gap: spacing[gap] }]}
      {...scrollProps}
    />
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0, flexShrink: 0 },
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
