import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { radius } from '../../constants/theme';
import { createStylesHook } from '../../context/ThemeContext';
import { useFormat } from '../../hooks/core/useFormat';
import { useIsNarrowWindow } from '../../hooks/core/useIsNarrowWindow';
import { useLiveDelivery } from '../../hooks/orders/useLiveDelivery';
import { useOrderText } from '../../hooks/orders/useOrderText';
import { buildTimeline, getStage } from '../../utils/orders/stages';
import { joinDetails } from '../../utils/text';
import Art from '../ui/Art';
import Card from '../ui/Card';
import Column from '../ui/Column';
import Icon from '../ui/Icon';
import Notice from '../ui/Notice';
import Row from '../ui/Row';
import Tag from '../ui/Tag';
import Text from '../ui/Text';

/** An unfinished order with its progress. It opens Tracking. */
export default function ActiveOrderCard({ order, style }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const isNarrowWindow = useIsNarrowWindow();
  const { formatMinutes, formatDayAndTime } = useFormat();
  const { getTitle, getHeadline } = useOrderText();
  const { remainingMinutes } = useLiveDelivery(order);
  const isScheduled = order.status === 'scheduled';
  const status = isScheduled
    ? t('orders.scheduledFor', { time: formatDayAndTime(order.scheduledFor, order.timeZone) })
    : getHeadline(order);
  const eta = !isScheduled && formatMinutes(remainingMinutes);
  const warning = order.replacements.length > 0 && t('orders.answerNeeded');

  return (
    <Card
      aria-label={joinDetails(t('orders.track'), getTitle(order), eta, status, warning)}
      highlight={isScheduled ? undefined : 'primaryFill'}
      style={style}
      onPress={() => navigation.navigate('Tracking', { orderId: order.id })}
    >
      <Row gap="md">
        <Art name={getStage(order).art} size={44} />
        <Column grow>
          <Row>
            <Text variant="subtitle" numberOfLines={1} grow>
              {getTitle(order)}
            </Text>
            {!isScheduled && <Tag filled label={eta} />}
          </Row>
          <Text color="secondary" numberOfLines={2}>
            {status}
          </Text>
        </Column>
        {!isNarrowWindow && <Icon name="chevron-forward" size={18} color="hint" />}
      </Row>
      {!isScheduled && (
        <Row gap="xs">
          {buildTimeline(order).map((step) => (
            <View key={step.status} style={[styles.segment, step.state !== 'upcoming' && styles.reached]} />
          ))}
        </Row>
      )}
      {Boolean(warning) && <Notice icon="swap-horizontal" message={warning} />}
    </Card>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  segment: { flex: 1, height: 5, borderRadius: radius.full, backgroundColor: colors.border },
  reached: { backgroundColor: colors.primaryFill },
}));
