import { View } from 'react-native';

import { radius } from '../../constants/theme';
import { createStylesHook } from '../../context/ThemeContext';
import Text from './Text';

const MAX_SHOWN_COUNT = 99;

export default function CountBadge({ count, style }) {
  const styles = useStyles();
  if (!count) return null;
  return (
    <View style={[styles.badge, style]}>
      <Text variant="caption" weight="bold" color="onFill" align="center" maxFontSizeMultiplier={1.15}>
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  badge: {
    minWidth: 18,
    paddingHorizontal: 5,
    borderRadius: radius.full,
    backgroundColor: colors.primaryFill,
  },
}));
