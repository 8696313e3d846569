import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/core/useFormat';
import { useOrderText } from '../../hooks/orders/useOrderText';
import ChatButton from '../chat/ChatButton';
import CancelOrderButton from '../orders/CancelOrderButton';
import EarnedRewards from '../orders/EarnedRewards';
import OrderReceipt from '../orders/OrderReceipt';
import OrderTimeline from '../orders/OrderTimeline';
import Column from '../ui/Column';
import Divider from '../ui/Divider';
import Notice from '../ui/Notice';
import SectionTitle from '../ui/SectionTitle';
import ArrivalSummary from './ArrivalSummary';
import DeliveryPin from './DeliveryPin';
import ReplacementCard from './ReplacementCard';
import RiderRow from './RiderRow';

export default function TrackingPanel({ order }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const { getTitle } = useOrderText();
  const hasChangedLines = !order.finishedAt && order.lines.some((line) => line.isRemoved);

  return (
    <Column gap="md">
      <ArrivalSummary order={order} />
      {order.replacements.map((replacement) => (
        <ReplacementCard key={replacement.lineId} order={order} replacement={replacement} />
      ))}
      {hasChangedLines && (
        <Notice
          tone="info"
          icon="information-circle-outline"
          message={t('tracking.linesChanged', { total: formatMoney(order.total, order.currency) })}
        />
      )}
      <EarnedRewards order={order} />
      <Divider />
      <OrderTimeline order={order} />
      {order.deliveryPin !== null && <DeliveryPin order={order} />}
      {order.rider && (
        <RiderRow rider={order.rider}>
          <ChatButton order={order} />
        </RiderRow>
      )}
      <SectionTitle title={getTitle(order)}>
        <CancelOrderButton compact order={order} />
      </SectionTitle>
      <OrderReceipt order={order} />
    </Column>
  );
}
