import { useTranslation } from 'react-i18next';

import { useFormat } from '../../../hooks/core/useFormat';
import { useOrder } from '../../../hooks/orders/useOrders';
import ProblemOutcomes from '../../problems/ProblemOutcomes';
import EmptyState from '../../states/EmptyState';
import QueryView from '../../states/QueryView';
import TodayStats from '../TodayStats';

const ART_BY_OUTCOME = { delivered: 'party', cancelled: 'crossMark', unassigned: 'wave' };

function OutcomeMessage({ outcome, pay, action }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      illustration={ART_BY_OUTCOME[outcome]}
      title={t(`rider.job.outcomes.${outcome}.title`, { pay })}
      message={t(`rider.job.outcomes.${outcome}.message`)}
      action={action}
    />
  );
}

/** Tells the rider how a job that they no longer hold has ended, and the answers to their problem reports. */
export default function JobOutcome({ orderId, action }) {
  const { formatPrice } = useFormat();
  const orderQuery = useOrder(orderId);

  if (orderQuery.error?.code === 'not_found') return <OutcomeMessage outcome="unassigned" action={action} />;
  // A cached copy from before the job ended counts as still loading.
  const finishedOrder = orderQuery.data?.finishedAt ? orderQuery.data : undefined;
  return (
    <QueryView query={{ ...orderQuery, data: finishedOrder }}>
      {(order) => (
        <>
          {order.status === 'delivered' && <TodayStats />}
          <OutcomeMessage
            outcome={order.status}
            pay={formatPrice(order.riderPay, order.currency)}
            action={action}
          />
          <ProblemOutcomes orderId={order.id} timeZone={order.timeZone} />
        </>
      )}
    </QueryView>
  );
}
