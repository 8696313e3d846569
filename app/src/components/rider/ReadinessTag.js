import { useTranslation } from 'react-i18next';

import { useRemainingSeconds } from '../../hooks/core/useServerTime';
import Tag from '../ui/Tag';

/** Whether the store has finished an order, or else how long it expects to need. */
export default function ReadinessTag({ isReady, readyAt }) {
  const { t } = useTranslation();
  const minuteCount = Math.ceil(useRemainingSeconds(readyAt) / 60);

  if (isReady) return <Tag tone="success" icon="checkmark-circle" label={t('rider.readiness.ready')} />;
  const label =
    minuteCount > 0 ? t('rider.readiness.readyIn', { count: minuteCount }) : t('rider.readiness.due');
  return <Tag tone="info" icon="time-outline" label={label} />;
}
