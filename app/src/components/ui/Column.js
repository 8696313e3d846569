import { View } from 'react-native';

import { spacing } from '../../constants/theme';

/** Lays out its children from top to bottom. `gap` is a key of `spacing`. */
export default function Column({ gap, align, grow = false, style, ...viewProps }) {
  return (
    <View style={[{ gap: spacing[gap], alignItems: align }, grow && { flex: 1 }, style]} {...viewProps} />
  );
}
