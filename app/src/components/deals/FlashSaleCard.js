import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { radius, spacing } from '../../constants/theme';
import { useFormat } from '../../hooks/core/useFormat';
import { formatNumber } from '../../utils/format';
import { calculateSavingPercent } from '../../utils/money';
import ProgressBar from '../data/ProgressBar';
import Card from '../ui/Card';
import Column from '../ui/Column';
import Divider from '../ui/Divider';
import Photo from '../ui/Photo';
import Row from '../ui/Row';
import Tag from '../ui/Tag';
import Text from '../ui/Text';
import SaleCountdown from './SaleCountdown';

/** The `compact` form, for a horizontal strip, has no footer. `footer` replaces the saving and the countdown. */
export default function FlashSaleCard({ sale, compact = false, footer, onPress }) {
  const { t } = useTranslation();
  const { formatPrice, getTranslation } = useFormat();
  const { item, store, currency } = sale;
  const remainingCount = sale.stockCap - sale.soldCount;
  const remainingText = t('deals.remaining', { quantity: formatNumber(remainingCount) });

  return (
    <Card padded={false} style={compact && styles.compactCard} onPress={onPress}>
      <Row gap="md" style={compact ? styles.compactBody : styles.body}>
        <Photo
          url={item.photoUrl}
          storeType={store.type}
          style={compact ? styles.compactPhoto : styles.photo}
        />
        <Column grow>
          <Text variant={compact ? 'label' : 'subtitle'} numberOfLines={compact ? 1 : 2}>
            {getTranslation(item)}
          </Text>
          {!compact && (
            <Text variant="caption" color="hint" numberOfLines={1}>
              {getTranslation(store)}
            </Text>
          )}
          <Row wrap style={styles.prices}>
            <Text variant="subtitle" weight="bold" color="primary">
              {formatPrice(sale.salePrice, currency)}
            </Text>
            <Text variant="caption" color="hint" style={styles.regularPrice}>
              {formatPrice(item.price, currency)}
            </Text>
          </Row>
          <Row>
            <Column aria-hidden grow>
              <ProgressBar fraction={remainingCount / sale.stockCap} label={remainingText} />
            </Column>
            <Text variant="caption" color="hint">
              {remainingText}
            </Text>
          </Row>
        </Column>
      </Row>
      {!compact && (
        <>
          <Divider />
          <Row wrap justify="space-between" style={styles.footer}>
            {footer ?? (
              <>
                <Tag
                  tone="success"
                  label={t('deals.percentOff', {
                    percent: calculateSavingPercent(item.price, sale.salePrice),
                  })}
                />
                <SaleCountdown endsAt={sale.endsAt} />
              </>
            )}
          </Row>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  compactCard: { width: 256, borderWidth: 0 },
  body: { padding: spacing.md },
  compactBody: { padding: spacing.sm, paddingEnd: spacing.md },
  photo: { width: 88, height: 88, borderRadius: radius.control },
  compactPhoto: { width: 68, height: 68, borderRadius: radius.control },
  prices: { rowGap: 0 },
  regularPrice: { textDecorationLine: 'line-through' },
  footer: { paddingHorizontal: spacing.md, paddingVertical: 10 },
});
