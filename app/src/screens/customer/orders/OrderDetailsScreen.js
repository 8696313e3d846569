import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import ChatButton from '../../../components/chat/ChatButton';
import Button from '../../../components/controls/Button';
import ListRow from '../../../components/data/ListRow';
import RowGroup from '../../../components/data/RowGroup';
import Screen from '../../../components/layout/Screen';
import CancelOrderButton from '../../../components/orders/CancelOrderButton';
import EarnedRewards from '../../../components/orders/EarnedRewards';
import OrderDetailsSkeleton from '../../../components/orders/OrderDetailsSkeleton';
import OrderHeading from '../../../components/orders/OrderHeading';
import OrderReceipt from '../../../components/orders/OrderReceipt';
import OrderTimeline from '../../../components/orders/OrderTimeline';
import ReorderButton from '../../../components/orders/ReorderButton';
import ProblemOutcomes from '../../../components/problems/ProblemOutcomes';
import ReportProblemSheet from '../../../components/problems/ReportProblemSheet';
import OwnReviewCard from '../../../components/reviews/OwnReviewCard';
import QueryView from '../../../components/states/QueryView';
import RiderRow from '../../../components/tracking/RiderRow';
import Card from '../../../components/ui/Card';
import Divider from '../../../components/ui/Divider';
import { useOpenStore } from '../../../hooks/browse/useOpenStore';
import { useFormat } from '../../../hooks/core/useFormat';
import { useOrder } from '../../../hooks/orders/useOrders';
import { isolateLeftToRight, joinDetails } from '../../../utils/text';

function DeliveryRows({ order: { parcel, pickup, dropoff, scheduledFor, timeZone } }) {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormat();
  return (
    <RowGroup>
      {scheduledFor !== null && (
        <ListRow
          icon="calendar"
          title={t('orders.scheduledFor', { time: formatDayAndTime(scheduledFor, timeZone) })}
        />
      )}
      {parcel && (
        <ListRow icon="cube" title={t('orders.pickup')} subtitle={joinDetails(pickup.line, pickup.notes)} />
      )}
      <ListRow
        icon="location"
        title={t('orders.dropoff')}
        subtitle={joinDetails(dropoff.line, dropoff.notes)}
      />
      {parcel && (
        <ListRow
          icon="person"
          title={t('orders.recipient', { name: parcel.recipientName })}
          subtitle={isolateLeftToRight(dropoff.phone)}
        />
      )}
    </RowGroup>
  );
}

function OrderDetails({ order }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openStore = useOpenStore();
  const [isReporting, setIsReporting] = useState(false);
  const openRating = () => navigation.navigate('RateOrder', { orderId: order.id });

  return (
    <>
      <Card>
        <OrderHeading order={order} />
        <EarnedRewards order={order} />
        {order.status === 'delivered' && !order.review && (
          <Button compact variant="tinted" icon="star" label={t('reviews.rateOrder')} onPress={openRating} />
        )}
      </Card>
      <ProblemOutcomes orderId={order.id} timeZone={order.timeZone} />
      <OrderReceipt order={order} />
      {order.review && <OwnReviewCard review={order.review} onEdit={openRating} />}
      <DeliveryRows order={order} />
      <Card>
        <OrderTimeline order={order} />
        {order.rider && (
          <>
            <Divider />
            <RiderRow rider={order.rider}>
              <ChatButton order={order} />
            </RiderRow>
          </>
        )}
      </Card>
      <RowGroup>
        {order.store && (
          <ListRow icon="storefront" title={t('orders.viewStore')} onPress={() => openStore(order.store)} />
        )}
        <ListRow icon="help-buoy" title={t('orders.reportProblem')} onPress={() => setIsReporting(true)} />
      </RowGroup>
      <CancelOrderButton order={order} />
      {isReporting && <ReportProblemSheet order={order} onClose={() => setIsReporting(false)} />}
    </>
  );
}

export default function OrderDetailsScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { orderId } = route.params;
  const orderQuery = useOrder(orderId);
  const order = orderQuery.data;

  const footer = order?.finishedAt ? (
    <ReorderButton order={order} />
  ) : (
    <Button
      icon="navigate"
      label={t('orders.track')}
      onPress={() => navigation.navigate('Tracking', { orderId }, { pop: true })}
    />
  );

  return (
    <Screen
      scroll
      title={order ? t('common.orderNumber', { number: order.number }) : t('orders.details')}
      footer={order && footer}
      onRefresh={orderQuery.refetch}
    >
      <QueryView query={orderQuery} skeleton={<OrderDetailsSkeleton />}>
        {() => <OrderDetails order={order} />}
      </QueryView>
    </Screen>
  );
}
