import { View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';

export default function Divider({ vertical = false, style }) {
  const { colors } = useTheme();
  return (
    <View
      style={[
        { backgroundColor: colors.border, alignSelf: 'stretch' },
        vertical ? { width: 1 } : { height: 1 },
        style,
      ]}
    />
  );
}
