import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { useFormat } from '../../hooks/core/useFormat';
import { useOrderText } from '../../hooks/orders/useOrderText';
import { buildTimeline } from '../../utils/orders/stages';
import { joinDetails } from '../../utils/text';
import TimelineRow from '../data/TimelineRow';
import Icon from '../ui/Icon';
import Text from '../ui/Text';

const APPEARANCES = {
  done: { icon: 'checkmark-circle', iconColor: 'success', text: { color: 'secondary' } },
  current: { icon: 'radio-button-on', iconColor: 'primary', text: { variant: 'subtitle' } },
  upcoming: { icon: 'ellipse-outline', iconColor: 'hint', text: { color: 'hint' } },
  aborted: { icon: 'close-circle', iconColor: 'error', text: { variant: 'subtitle' } },
};

function TimelineStep({ order, step: { status, state, event }, isLast }) {
  const { t } = useTranslation();
  const { formatTime, formatDayAndTime } = useFormat();
  const { getStatusLabel, getReasonText } = useOrderText();
  const { icon, iconColor, text } = APPEARANCES[state];
  const label = getStatusLabel({ kind: order.kind, status });
  const formatInstant = status === 'scheduled' ? formatDayAndTime : formatTime;
  const time = event && formatInstant(event.createdAt, order.timeZone);
  const reason = state === 'aborted' && event?.reason && getReasonText(event.reason);

  return (
    <TimelineRow
      role="listitem"
      aria-label={joinDetails(label, t(`orders.stepStates.${state}`), reason, time)}
      marker={
        <Animated.View key={state} entering={ZoomIn}>
          <Icon name={icon} size={22} color={iconColor} />
        </Animated.View>
      }
      time={time}
      isDone={state === 'done'}
      isLast={isLast}
    >
      <Text {...text}>{label}</Text>
      {Boolean(reason) && <Text color="secondary">{reason}</Text>}
    </TimelineRow>
  );
}

export default function OrderTimeline({ order }) {
  const steps = buildTimeline(order);
  return (
    <View role="list">
      {steps.map((step) => (
        <TimelineStep key={step.status} order={order} step={step} isLast={step === steps.at(-1)} />
      ))}
    </View>
  );
}
