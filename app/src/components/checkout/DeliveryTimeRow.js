import { useTranslation } from 'react-i18next';

import { useDestination } from '../../hooks/addresses/useDestination';
import { useCheckoutText } from '../../hooks/checkout/useCheckoutText';
import ListRow from '../data/ListRow';

export default function DeliveryTimeRow({ scheduledFor, quote, onPress }) {
  const { t } = useTranslation();
  const { formatArrival, formatSlot } = useCheckoutText();
  const { city } = useDestination();

  return scheduledFor ? (
    <ListRow
      icon="calendar"
      title={t('checkout.time.scheduled')}
      subtitle={formatSlot(scheduledFor, (quote ?? city).timeZone)}
      onPress={onPress}
    />
  ) : (
    <ListRow icon="time" title={t('checkout.time.now')} subtitle={formatArrival(quote)} onPress={onPress} />
  );
}
