import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { PARCEL_ART, STORE_TYPE_ART } from '../../constants/art';
import { radius, spacing } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import Touchable from '../controls/Touchable';
import Art from '../ui/Art';
import Row from '../ui/Row';
import Text from '../ui/Text';

const TILE_COUNT = 5;

export default function CategoryTiles() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const tileWidth = (useWindowDimensions().width - 2 * spacing.lg + spacing.md) / TILE_COUNT - spacing.md;

  function renderTile(category, { art, tint }, onPress) {
    const label = t(`browse.categories.${category}`);
    return (
      <Touchable key={category} aria-label={label} style={styles.category} onPress={onPress}>
        <View style={[styles.tile, { width: tileWidth, height: tileWidth, backgroundColor: colors[tint] }]}>
          <Art name={art} size={42} />
        </View>
        <Text variant="caption" weight="semibold" align="center" numberOfLines={1} adjustsFontSizeToFit>
          {label}
        </Text>
      </Touchable>
    );
  }

  return (
    <Row gap={null} align="flex-start" justify="space-between" style={styles.row}>
      {Object.entries(STORE_TYPE_ART).map(([category, art]) =>
        renderTile(category, art, () => navigation.navigate('Search', { category })),
      )}
      {renderTile('parcel', PARCEL_ART, () => navigation.navigate('Parcel'))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg },
  category: { flexShrink: 1, alignItems: 'center', gap: spacing.xs },
  tile: {
    maxHeight: 72,
    borderRadius: radius.card,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
