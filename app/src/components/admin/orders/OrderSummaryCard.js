import { useTranslation } from 'react-i18next';

import { useFormat } from '../../../hooks/core/useFormat';
import { useOrderText } from '../../../hooks/orders/useOrderText';
import { formatOrderNumber } from '../../../utils/format';
import { joinDetails } from '../../../utils/text';
import OrderStatusTag from '../../orders/OrderStatusTag';
import Card from '../../ui/Card';
import Column from '../../ui/Column';
import Photo from '../../ui/Photo';
import Row from '../../ui/Row';
import Text from '../../ui/Text';
import { THUMBNAIL_STYLE } from '../ArtThumbnail';

export default function OrderSummaryCard({ order, onPress }) {
  const { t } = useTranslation();
  const { formatDayAndTime, formatMoney } = useFormat();
  const { getTitle } = useOrderText();
  const time = formatDayAndTime(order.scheduledFor ?? order.createdAt, order.timeZone);

  return (
    <Card onPress={onPress}>
      <Row gap="md">
        <Photo
          url={order.store?.photoUrl}
          storeType={order.store?.type}
          artSize={38}
          style={THUMBNAIL_STYLE}
        />
        <Column gap="xs" grow>
          <Column>
            <Text variant="subtitle" numberOfLines={2}>
              {joinDetails(formatOrderNumber(order.number), getTitle(order))}
            </Text>
            <Text variant="caption" color="hint" numberOfLines={2}>
              {joinDetails(
                order.scheduledFor ? t('orders.scheduledFor', { time }) : time,
                order.customerName,
              )}
            </Text>
          </Column>
          <Row gap="xs" justify="space-between" wrap>
            <OrderStatusTag order={order} />
            <Text variant="label">{formatMoney(order.total, order.currency)}</Text>
          </Row>
        </Column>
      </Row>
    </Card>
  );
}
