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

  const { overline, headline, detail } = order.finishedAt
    ? {
        overline: getTitle(order),
        headline: getHeadline(order),
        detail: isAborted(order)
          ? t('tracking.notCharged')
          : formatDayAndTime(order.finishedAt, order.timeZone),
      }
    : {
        overline: getHeadline(order),
        headline: isScheduled
          ? formatDayAndTime(order.scheduledFor, order.timeZone)
          : formatMinutes(remainingMinutes),
        detail: t('tracking.arrivingBy', { time: formatTime(etaAt, order.timeZone) }),
      };

  return (
    <Column gap="md">
      <Row gap="md">
        <Column grow>
          <Text aria-live="polite" color="secondary">
            {overline}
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
