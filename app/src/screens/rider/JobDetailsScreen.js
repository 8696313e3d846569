import { useTranslation } from 'react-i18next';

import ChatButton from '../../components/chat/ChatButton';
import AmountRow from '../../components/data/AmountRow';
import Screen from '../../components/layout/Screen';
import OrderStatusTag from '../../components/orders/OrderStatusTag';
import OrderTimeline from '../../components/orders/OrderTimeline';
import ProblemOutcomes from '../../components/problems/ProblemOutcomes';
import QueryView from '../../components/states/QueryView';
import Card from '../../components/ui/Card';
import Divider from '../../components/ui/Divider';
import SectionTitle from '../../components/ui/SectionTitle';
import { useFormat } from '../../hooks/core/useFormat';
import { useOrder } from '../../hooks/orders/useOrders';

export default function JobDetailsScreen({ route }) {
  const { t } = useTranslation();
  const { formatDay, formatDistance, formatMoney, getTranslation } = useFormat();
  const orderQuery = useOrder(route.params.orderId);
  const job = orderQuery.data;

  return (
    <Screen
      scroll
      title={job ? t('common.orderNumber', { number: job.number }) : t('rider.jobDetails.title')}
      actions={job && <ChatButton order={job} />}
      onRefresh={orderQuery.refetch}
    >
      <QueryView query={orderQuery}>
        {() => (
          <>
            <Card>
              <SectionTitle title={job.store ? getTranslation(job.store) : t('common.parcel')}>
                <OrderStatusTag order={job} />
              </SectionTitle>
              <AmountRow label={t('rider.jobDetails.date')} value={formatDay(job.placedAt, job.timeZone)} />
              <AmountRow label={t('rider.jobDetails.distance')} value={formatDistance(job.distanceKm)} />
              {job.paymentStatus === 'cash_collected' && (
                <AmountRow label={t('rider.jobDetails.cash')} value={formatMoney(job.total, job.currency)} />
              )}
              <Divider />
              <AmountRow
                isTotal
                label={t('rider.jobDetails.pay')}
                value={formatMoney(job.riderPay, job.currency)}
              />
            </Card>
            <Card>
              <OrderTimeline order={job} />
            </Card>
            <ProblemOutcomes orderId={job.id} timeZone={job.timeZone} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
