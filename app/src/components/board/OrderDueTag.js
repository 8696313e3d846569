import { useTranslation } from 'react-i18next';

import { MINUTE_MS } from '../../constants/time';
import { useFormat } from '../../hooks/core/useFormat';
import { useServerTime } from '../../hooks/core/useServerTime';
import { isInPreparation } from '../../utils/orders/board';
import CountdownTag from '../orders/CountdownTag';
import OrderStatusTag from '../orders/OrderStatusTag';
import Tag from '../ui/Tag';

const TICK_INTERVAL_MS = 10_000;

function PreparationTag({ readyAt }) {
  const { t } = useTranslation();
  const remainingMinutes = Math.round((Date.parse(readyAt) - useServerTime(TICK_INTERVAL_MS)) / MINUTE_MS);
  if (remainingMinutes < 0) {
    return <Tag tone="error" icon="alarm-outline" label={t('board.late', { count: -remainingMinutes })} />;
  }
  return (
    <Tag
      tone="warning"
      icon="time-outline"
      label={t('board.dueIn', { count: Math.max(1, remainingMinutes) })}
    />
  );
}

/** When the store's next step is due, or the status if the store has none. */
export default function OrderDueTag({ order }) {
  const { formatDayAndTime } = useFormat();

  if (order.status === 'placed') return <CountdownTag deadline={order.answerBy} />;
  if (isInPreparation(order)) return <PreparationTag readyAt={order.readyAt} />;
  if (order.status === 'scheduled') {
    return (
      <Tag tone="info" icon="calendar-outline" label={formatDayAndTime(order.scheduledFor, order.timeZone)} />
    );
  }
  return <OrderStatusTag order={order} />;
}
