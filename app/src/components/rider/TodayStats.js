import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/core/useFormat';
import { useRiderStatus } from '../../hooks/rider/useRider';
import StatTiles from '../data/StatTiles';

export default function TodayStats() {
  const { t } = useTranslation();
  const { formatPrice } = useFormat();
  const { data: status } = useRiderStatus();

  if (!status) return null;
  return (
    <StatTiles
      stats={[
        { label: t('rider.earnedToday'), value: formatPrice(status.todayEarnings, status.currency) },
        { label: t('rider.deliveries'), value: status.todayDeliveryCount },
        { label: t('rider.cashInHand'), value: formatPrice(status.cashBalance, status.currency) },
      ]}
    />
  );
}
