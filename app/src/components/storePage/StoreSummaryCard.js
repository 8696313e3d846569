import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import { useStoreLabels } from '../../hooks/browse/useStoreLabels';
import { useFormat } from '../../hooks/core/useFormat';
import { isZeroAmount } from '../../utils/money';
import { joinDetails } from '../../utils/text';
import StoreRating from '../browse/StoreRating';
import Touchable from '../controls/Touchable';
import Statistic from '../data/Statistic';
import Card from '../ui/Card';
import Divider from '../ui/Divider';
import Icon from '../ui/Icon';
import Row from '../ui/Row';
import Text from '../ui/Text';
import StoreStatusTag from './StoreStatusTag';

const MAX_CUISINE_COUNT = 2;
const MAX_HEADLINE_LENGTH = 24;

export default function StoreSummaryCard({ store, onOpenInformation }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatPrice, getTranslation } = useFormat();
  const { formatCuisines, formatDeliveryFee, formatEta, formatReviewCount } = useStoreLabels();
  const name = getTranslation(store);
  const minimumText = t('storePage.minimum', { amount: formatPrice(store.minOrder, store.currency) });

  return (
    <Card gap="sm" style={styles.card}>
      <Touchable accessibilityHint={t('storePage.information')} onPress={onOpenInformation}>
        <Row gap="xs" justify="space-between" wrap style={styles.titleRow}>
          <Text variant={name.length > MAX_HEADLINE_LENGTH ? 'title' : 'headline'}>{name}</Text>
          <StoreStatusTag store={store} />
        </Row>
        <Row>
          <Text color="hint" grow>
            {joinDetails(
              formatCuisines({ ...store, cuisines: store.cuisines.slice(0, MAX_CUISINE_COUNT) }),
              !isZeroAmount(store.minOrder) && minimumText,
            )}
          </Text>
          <Icon name="information-circle-outline" color="hint" />
        </Row>
      </Touchable>
      <Divider />
      <Row gap="xs" align="flex-start">
        <Touchable
          hitSlop={spacing.xs}
          style={styles.statistic}
          onPress={() => navigation.navigate('StoreReviews', { storeId: store.id })}
        >
          <StoreRating store={store} variant="subtitle" />
          <Text variant="caption" color="hint" align="center" style={styles.link}>
            {formatReviewCount(store)}
          </Text>
        </Touchable>
        <Divider vertical style={styles.divider} />
        <Statistic
          style={[styles.statistic, styles.eta]}
          value={formatEta(store)}
          label={t('storePage.deliveryTime')}
        />
        <Divider vertical style={styles.divider} />
        <Statistic
          style={styles.statistic}
          value={formatDeliveryFee(store)}
          label={t('storePage.deliveryFee')}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md },
  titleRow: { marginBottom: 2 },
  statistic: { flexGrow: 1, flexShrink: 1, alignItems: 'center' },
  eta: { flexShrink: 0 },
  divider: { marginVertical: 6 },
  link: { textDecorationLine: 'underline' },
});
