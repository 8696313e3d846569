import { useTranslation } from 'react-i18next';

import { useDestination } from '../../hooks/addresses/useDestination';
import { useStore } from '../../hooks/browse/useStores';
import { useCheckoutText } from '../../hooks/checkout/useCheckoutText';
import { useFormat } from '../../hooks/core/useFormat';
import ChoiceTile from '../controls/ChoiceTile';
import TitledCard from '../layout/TitledCard';
import Row from '../ui/Row';

export default function DeliveryTimeCard({ storeId, scheduledFor, preview, onDeliverNow, onSchedule }) {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormat();
  const { formatArrival } = useCheckoutText();
  const { city } = useDestination();
  const { timeZone } = preview?.quote ?? city;
  // The preview of a scheduled cart does not say whether the store is open now.
  const { data: store } = useStore(scheduledFor && storeId);
  const isClosed = store?.open === false || preview?.problems.includes('store_closed');
  const isOutOfRange = preview?.problems.includes('outside_delivery_area');

  return (
    <TitledCard title={t('checkout.time.title')}>
      <Row role="radiogroup" aria-label={t('checkout.time.title')} align="stretch">
        <ChoiceTile
          icon="time"
          label={t('checkout.time.now')}
          description={
            isClosed ? t('checkout.time.closed') : formatArrival(isOutOfRange ? null : preview?.quote)
          }
          selected={scheduledFor === null}
          onPress={onDeliverNow}
        />
        <ChoiceTile
          icon="calendar"
          label={t('checkout.time.schedule')}
          description={scheduledFor ? formatDayAndTime(scheduledFor, timeZone) : t('checkout.time.range')}
          selected={scheduledFor !== null}
          onPress={onSchedule}
        />
      </Row>
    </TitledCard>
  );
}
