import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { spacing } from '../../constants/theme';
import { createStylesHook } from '../../context/ThemeContext';
import { useOpenStore } from '../../hooks/browse/useOpenStore';
import { useLiveFlashSales } from '../../hooks/deals/useLiveDeals';
import HorizontalScroll from '../layout/HorizontalScroll';
import Art from '../ui/Art';
import Card from '../ui/Card';
import Column from '../ui/Column';
import Icon from '../ui/Icon';
import Row from '../ui/Row';
import Text from '../ui/Text';
import FlashSaleCard from './FlashSaleCard';
import SaleCountdown from './SaleCountdown';

const MAX_CARD_COUNT = 8;

/** A page-wide band of the sales that end soonest, counting down to the first. Renders nothing without sales. */
export default function FlashSaleStrip({ style }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const openStore = useOpenStore();
  const { data: sales } = useLiveFlashSales();

  if (!sales?.length) return null;
  return (
    <Column gap="xs" style={[styles.strip, style]}>
      <Row wrap justify="space-between" style={styles.header}>
        <Row gap="xs">
          <Art name="lightning" size={24} />
          <Text role="heading" variant="subtitle">
            {t('deals.flashSale')}
          </Text>
        </Row>
        <SaleCountdown endsAt={sales[0].endsAt} />
      </Row>
      <HorizontalScroll>
        {sales.slice(0, MAX_CARD_COUNT).map((sale) => (
          <FlashSaleCard
            key={sale.id}
            compact
            sale={sale}
            onPress={() => openStore(sale.store, sale.item.id)}
          />
        ))}
        {sales.length > 1 && (
          <Card
            aria-label={t('deals.allFlashSales')}
            padded={false}
            style={styles.seeAll}
            onPress={() => navigation.navigate('FlashSales')}
          >
            <Icon name="arrow-forward-circle" size={28} color="primary" />
            <Text variant="label" color="primary">
              {t('common.seeAll')}
            </Text>
          </Card>
        )}
      </HorizontalScroll>
    </Column>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  strip: { paddingTop: spacing.md, paddingBottom: spacing.sm, backgroundColor: colors.primaryTint },
  header: { paddingHorizontal: spacing.lg },
  seeAll: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: spacing.xl, borderWidth: 0 },
}));
