import { View } from 'react-native';

import { radius } from '../../constants/theme';
import { createStylesHook } from '../../context/ThemeContext';
import Text from './Text';

export default function Avatar({ name, size = 48 }) {
  const styles = useStyles();
  const [initial = ''] = name;
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size }]}>
      <Text variant={size > 48 ? 'headline' : 'subtitle'} color="info">
        {initial.toUpperCase()}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  circle: {
    borderRadius: radius.full,
    backgroundColor: colors.infoTint,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
