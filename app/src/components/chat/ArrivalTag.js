import { useTranslation } from 'react-i18next';

import { useRemainingSeconds } from '../../hooks/core/useServerTime';
import Tag from '../ui/Tag';

function EtaTag({ etaAt }) {
  const { t } = useTranslation();
  const minuteCount = Math.max(1, Math.ceil(useRemainingSeconds(etaAt) / 60));
  return <Tag tone="success" label={t('chat.arrivesIn', { count: minuteCount })} />;
}

/** The time to arrival for a customer who is waiting, otherwise the order's number. */
export default function ArrivalTag({ order, role }) {
  const { t } = useTranslation();
  if (role === 'customer' && order.etaAt) return <EtaTag etaAt={order.etaAt} />;
  return <Tag label={t('common.orderNumber', { number: order.number })} />;
}
