import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFormat } from '../../hooks/core/useFormat';
import Row from '../ui/Row';
import Text from '../ui/Text';

/** An item's current price, beside its struck-through regular price during a flash sale. */
export default function ItemPrice({ item, variant = 'subtitle' }) {
  const { t } = useTranslation();
  const { formatPrice } = useFormat();
  const regularPrice = formatPrice(item.price, item.currency);

  return (
    <Row wrap align="baseline" gap={null} style={styles.row}>
      <Text variant={variant} weight="bold" color={item.inStock ? 'primary' : 'hint'}>
        {item.flashSale ? formatPrice(item.flashSale.salePrice, item.currency) : regularPrice}
      </Text>
      {item.flashSale && (
        <Text
          role="note"
          aria-label={t('browse.regularPrice', { price: regularPrice })}
          variant="caption"
          color="hint"
          style={styles.regularPrice}
        >
          {regularPrice}
        </Text>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { columnGap: 6 },
  regularPrice: { textDecorationLine: 'line-through' },
});
