import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/core/useFormat';
import { useLiveDelivery } from '../../hooks/orders/useLiveDelivery';
import { useOrderText } from '../../hooks/orders/useOrderText';
import { getStage, isAborted } from '../../utils/orders/stages';
import Art from '../ui/Art';
import Column from '../ui/Column';
import Notice from '../ui/Notice';
import Row from '../ui/Row';
import Text from '../ui/Text';

/** What is happening to the order and when it arrives, or how it ended. */
export default function ArrivalSummary({ order }) {
  const { t } = useTranslation();
  const { formatMinutes, formatTime, formatDayAndTime } = useFormat();
  const { getTitle, getHeadline } = useOrderText();
  const { etaAt, remainingMinutes, locationAgeMinutes } = useLiveDelivery(order);
  const isScheduled = order.status === 'scheduled';

  function describeArrival() {
    const { timeZone, finishedAt } = order;
    if (finishedAt) {
      const detail = isAborted(order) ? t('tracking.notCharged') : formatDayAndTime(finishedAt, timeZone);
      return { headline: getHeadline(order), detail };
    }
    if (isScheduled) {
      const detail = t('tracking.releasedAt', { time: formatTime(order.placedAt, timeZone) });
      return { headline: formatDayAndTime(order.scheduledFor, timeZone), detail };
    }
    const detail = t('tracking.arrivingBy', { time: formatTime(etaAt, timeZone) });
    return { headline: formatMinutes(remainingMinutes), detail };
  }

  const { headline, detail } = describeArrival();

  return (
    <Column gap="md">
      <Row gap="md">
        <Column grow>
          <Text aria-live="polite" color="secondary">
            {order.finishedAt ? getTitle(order) : getHeadline(order)}
          </Text>
          <Text role="heading" variant={order.finishedAt || isScheduled ? 'headline' : 'display'}>
            {headline}
          </Text>
          <Text variant="caption" color="hint">
            {detail}
          </Text>
        </Column>
        <Art name={getStage(order).art} size={isAborted(order) ? 52 : 72} />
      </Row>
      {locationAgeMinutes > 0 && (
        <Notice
          icon="cellular-outline"
          message={t('tracking.staleLocation', { count: locationAgeMinutes })}
        />
      )}
    </Column>
  );
}
