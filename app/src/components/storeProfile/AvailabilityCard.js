import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/core/useFormat';
import { getAvailability } from '../../utils/storeProfile/availability';
import StatusCard from '../data/StatusCard';
import OrdersSwitch from './OrdersSwitch';

export default function AvailabilityCard({ store }) {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormat();
  const { state, tone, changesAt } = getAvailability(store);
  const keyPrefix = `storeProfile.availability.${state}`;
  const message = changesAt
    ? t(`${keyPrefix}.until`, { time: formatDayAndTime(changesAt, store.city.timeZone) })
    : t(`${keyPrefix}.message`);

  return (
    <StatusCard tone={tone} title={t(`${keyPrefix}.title`)} message={message}>
      <OrdersSwitch store={store} />
    </StatusCard>
  );
}
