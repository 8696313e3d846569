import { useTranslation } from 'react-i18next';

import ChatButton from '../../components/chat/ChatButton';
import StatTiles from '../../components/data/StatTiles';
import Screen from '../../components/layout/Screen';
import OrderHeading from '../../components/orders/OrderHeading';
import OrderTimeline from '../../components/orders/OrderTimeline';
import ProblemOutcomes from '../../components/problems/ProblemOutcomes';
import QueryView from '../../components/states/QueryView';
import Card from '../../components/ui/Card';
import Divider from '../../components/ui/Divider';
import BalanceCard from '../../components/wallet/BalanceCard';
import BalanceSkeleton from '../../components/wallet/BalanceSkeleton';
import { useFormat } from '../../hooks/core/useFormat';
import { useOrder } from '../../hooks/orders/useOrders';

export default function JobDetailsScreen({ route }) {
  const { t } = useTranslation();
  const { formatDistance, formatMoney } = useFormat();
  const orderQuery = useOrder(route.params.orderId);
  const job = orderQuery.data;

  function listStats() {
    const distance = { label: t('rider.jobDetails.distance'), value: formatDistance(job.distanceKm) };
    const cash = { label: t('rider.jobDetails.cash'), value: formatMoney(job.total, job.currency) };
    return job.paymentStatus === 'cash_collected' ? [distance, cash] : [distance];
  }

  return (
    <Screen
      scroll
      title={job ? t('common.orderNumber', { number: job.number }) : t('rider.jobDetails.title')}
      actions={job && <ChatButton order={job} />}
      onRefresh={orderQuery.refetch}
    >
      <QueryView query={orderQuery} skeleton={<BalanceSkeleton />}>
        {() => (
          <>
            <BalanceCard
              art="moneyBag"
              label={t('rider.jobDetails.pay')}
              amountText={formatMoney(job.riderPay, job.currency)}
            />
            <StatTiles stats={listStats()} />
            <Card>
              <OrderHeading order={job} />
              <Divider />
              <OrderTimeline order={job} />
            </Card>
            <ProblemOutcomes orderId={job.id} timeZone={job.timeZone} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
