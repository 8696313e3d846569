import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PARCEL_ART, STORE_TYPE_ART } from '../../constants/art';
import { spacing } from '../../constants/theme';
import CategoryTile from '../browse/CategoryTile';
import Row from '../ui/Row';

export default function CategoryTiles() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Row gap={null} align="flex-start" justify="space-between" style={styles.row}>
      {Object.entries(STORE_TYPE_ART).map(([category, artProps]) => (
        <CategoryTile
          key={category}
          label={t(`browse.categories.${category}`)}
          onPress={() => navigation.navigate('Search', { category })}
          {...artProps}
        />
      ))}
      <CategoryTile
        label={t('browse.categories.parcel')}
        onPress={() => navigation.navigate('Parcel')}
        {...PARCEL_ART}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: spacing.lg } });
