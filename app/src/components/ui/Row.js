import { View } from 'react-native';

import { spacing } from '../../constants/theme';

/** Lays out its children from start to end. `gap` is a key of `spacing`. */
export default function Row({
  gap = 'sm',
  align = 'center',
  justify,
  wrap = false,
  grow = false,
  style,
  ...viewProps
}) {
  const layout = { flexDirection: 'row', gap: spacing[gap], alignItems: align, justifyContent: justify };
  return <View style={[layout, wrap && { flexWrap: 'wrap' }, grow && { flex: 1 }, style]} {...viewProps} />;
}
