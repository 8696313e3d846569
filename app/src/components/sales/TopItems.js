import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { radius } from '../../constants/theme';
import { useFormat } from '../../hooks/core/useFormat';
import { formatNumber } from '../../utils/format';
import ListRow from '../data/ListRow';
import RowGroup from '../data/RowGroup';
import Photo from '../ui/Photo';
import SectionTitle from '../ui/SectionTitle';
import Text from '../ui/Text';

export default function TopItems({ items, currency, storeType }) {
  const { t } = useTranslation();
  const { formatPrice, getTranslation } = useFormat();

  if (items.length === 0) return null;
  return (
    <>
      <SectionTitle title={t('sales.topItems')} />
      <RowGroup>
        {items.map((item) => (
          <ListRow
            key={item.id}
            leading={<Photo url={item.photoUrl} storeType={storeType} artSize={28} style={styles.photo} />}
            title={getTranslation(item)}
            subtitle={t('sales.sold', { quantity: formatNumber(item.qty) })}
          >
            <Text variant="label">{formatPrice(item.amount, currency)}</Text>
          </ListRow>
        ))}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({ photo: { width: 44, height: 44, borderRadius: radius.control } });
