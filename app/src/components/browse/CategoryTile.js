import { View } from 'react-native';

import { radius, spacing } from '../../constants/theme';
import { createStylesHook, useTheme } from '../../context/ThemeContext';
import { useContentWidth } from '../../hooks/core/useContentWidth';
import Touchable from '../controls/Touchable';
import Art from '../ui/Art';
import Text from '../ui/Text';

const TILES_PER_ROW = 5;
const MAX_TILE_SIZE = 72;

/** `art` on a square of `tint` above its label, sized so that TILES_PER_ROW of them span the page. */
export default function CategoryTile({ art, tint, label, isSelected = false, ...pressableProps }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const rowWidth = useContentWidth() - 2 * spacing.lg;
  const size = Math.min((rowWidth + spacing.md) / TILES_PER_ROW - spacing.md, MAX_TILE_SIZE);

  return (
    <Touchable aria-label={label} style={styles.category} {...pressableProps}>
      <View
        style={[
          styles.tile,
          isSelected && styles.selected,
          { width: size, height: size, backgroundColor: colors[tint] },
        ]}
      >
        <Art name={art} size={Math.round(size * 0.68)} />
      </View>
      <Text
        variant="caption"
        weight="semibold"
        color={isSelected ? 'primary' : 'text'}
        align="center"
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  category: { flexShrink: 1, alignItems: 'center', gap: spacing.xs },
  tile: { borderRadius: radius.card, alignItems: 'center', justifyContent: 'center' },
  selected: { borderWidth: 2, borderColor: colors.primaryFill },
}));
