import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { radius } from '../../constants/theme';
import { useFormat } from '../../hooks/core/useFormat';
import { formatNumber } from '../../utils/format';
import ProgressBar from '../data/ProgressBar';
import TitledCard from '../layout/TitledCard';
import Column from '../ui/Column';
import Photo from '../ui/Photo';
import Row from '../ui/Row';
import Text from '../ui/Text';

/** The best-selling `items`, each with a bar of its quantity relative to the highest. */
export default function TopItems({ items, currency, storeType }) {
  const { t } = useTranslation();
  const { formatPrice, getTranslation } = useFormat();
  if (items.length === 0) return null;
  const maxQuantity = Math.max(...items.map(({ qty }) => qty));

  function renderItem(item) {
    const soldText = t('sales.sold', { quantity: formatNumber(item.qty) });
    return (
      <Row key={item.id} gap="md">
        <Photo url={item.photoUrl} storeType={storeType} artSize={32} style={styles.photo} />
        <Column grow gap="xs">
          <Row>
            <Text variant="label" numberOfLines={2} grow>
              {getTranslation(item)}
            </Text>
            <Text variant="label">{formatPrice(item.amount, currency)}</Text>
          </Row>
          <ProgressBar fraction={item.qty / maxQuantity} label={soldText} />
          <Text aria-hidden variant="caption" color="hint">
            {soldText}
          </Text>
        </Column>
      </Row>
    );
  }

  return <TitledCard title={t('sales.topItems')}>{items.map(renderItem)}</TitledCard>;
}

const styles = StyleSheet.create({ photo: { width: 52, height: 52, borderRadius: radius.control } });
