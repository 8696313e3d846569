import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Button from '../../../components/controls/Button';
import IconButton from '../../../components/controls/IconButton';
import Screen from '../../../components/layout/Screen';
import ReorderButton from '../../../components/orders/ReorderButton';
import OfflineBanner from '../../../components/states/OfflineBanner';
import QueryView from '../../../components/states/QueryView';
import TrackingMap from '../../../components/tracking/TrackingMap';
import TrackingPanel from '../../../components/tracking/TrackingPanel';
import TrackingSkeleton from '../../../components/tracking/TrackingSkeleton';
import Row from '../../../components/ui/Row';
import { floatingShadow, MIN_TARGET_SIZE, radius, spacing } from '../../../constants/theme';
import { createStylesHook } from '../../../context/ThemeContext';
import { useOrder } from '../../../hooks/orders/useOrders';

// The map's share of the window's height. It is largest while there is a rider to follow.
const LIVE_MAP_SHARE = 0.44;
const STATIC_MAP_SHARE = 0.38;

export default function TrackingScreen({ navigation, route }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const { orderId } = route.params;
  const orderQuery = useOrder(orderId);
  const order = orderQuery.data;

  if (!order) {
    return (
      <Screen title={t('orders.track')}>
        <QueryView query={orderQuery} skeleton={<TrackingSkeleton />} />
      </Screen>
    );
  }

  const footer =
    order.status === 'delivered' && !order.review ? (
      <Button
        icon="star"
        label={t('reviews.rateOrder')}
        onPress={() => navigation.navigate('RateOrder', { orderId })}
      />
    ) : (
      <ReorderButton order={order} />
    );

  return (
    <Screen fullBleed footer={order.finishedAt && footer}>
      <TrackingMap
        order={order}
        insets={{ top: insets.top + MIN_TARGET_SIZE, bottom: radius.sheet }}
        style={{ height: height * (order.status === 'picked_up' ? LIVE_MAP_SHARE : STATIC_MAP_SHARE) }}
      />
      <Row justify="space-between" style={[styles.toolbar, { top: insets.top + spacing.sm }]}>
        <IconButton
          variant="floating"
          icon="chevron-back"
          label={t('common.back')}
          onPress={() => navigation.goBack()}
        />
        <Button
          compact
          variant="secondary"
          icon="receipt-outline"
          label={t('common.orderNumber', { number: order.number })}
          style={styles.detailsButton}
          onPress={() => navigation.navigate('OrderDetails', { orderId }, { pop: true })}
        />
      </Row>
      <View style={styles.panel}>
        <OfflineBanner />
        <ScrollView contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}>
          <TrackingPanel order={order} />
        </ScrollView>
      </View>
    </Screen>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  toolbar: { position: 'absolute', start: spacing.lg, end: spacing.lg, pointerEvents: 'box-none' },
  detailsButton: {
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.full,
    backgroundColor: colors.surface,
    ...floatingShadow,
  },
  panel: {
    flex: 1,
    marginTop: -radius.sheet,
    borderTopStartRadius: radius.sheet,
    borderTopEndRadius: radius.sheet,
    backgroundColor: colors.surface,
    overflow: 'hidden',
    ...floatingShadow,
  },
  content: { padding: spacing.lg },
}));
