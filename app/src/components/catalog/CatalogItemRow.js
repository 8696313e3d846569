import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { radius, spacing } from '../../constants/theme';
import { useFormat } from '../../hooks/core/useFormat';
import { useSetItemStock } from '../../hooks/store/useOwnCatalog';
import { joinDetails } from '../../utils/text';
import Toggle from '../controls/Toggle';
import Touchable from '../controls/Touchable';
import Card from '../ui/Card';
import Column from '../ui/Column';
import Photo from '../ui/Photo';
import Row from '../ui/Row';
import Tag from '../ui/Tag';
import Text from '../ui/Text';

function CatalogItemRow({ item, storeType, onEdit }) {
  const { t } = useTranslation();
  const { formatPrice, getTranslation } = useFormat();
  const setStock = useSetItemStock(item.id);
  const name = getTranslation(item);
  const price = formatPrice(item.price, item.currency);

  return (
    <Card padded={false} style={styles.card}>
      <Touchable
        aria-label={joinDetails(name, price, !item.inStock && t('catalog.soldOut'))}
        style={styles.details}
        onPress={() => onEdit(item)}
      >
        <Photo
          url={item.photoUrl}
          storeType={storeType}
          artSize={36}
          style={[styles.photo, !item.inStock && styles.faded]}
        />
        <Column grow>
          <Text variant="label" numberOfLines={2}>
            {name}
          </Text>
          <Row wrap>
            <Text variant="label" color={item.inStock ? 'primary' : 'hint'}>
              {price}
            </Text>
            {!item.inStock && <Tag tone="error" label={t('catalog.soldOut')} />}
          </Row>
        </Column>
      </Touchable>
      <Toggle label={t('catalog.stockSwitch', { name })} value={item.inStock} onChange={setStock.mutate} />
    </Card>
  );
}

export default memo(CatalogItemRow);

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingEnd: spacing.lg },
  details: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.sm },
  photo: { width: 60, height: 60, borderRadius: radius.control },
  faded: { opacity: 0.45 },
});
