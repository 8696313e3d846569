import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import { useFormat } from '../../hooks/core/useFormat';
import { listActiveLines } from '../../utils/orders/lines';
import { joinDetails } from '../../utils/text';
import Touchable from '../controls/Touchable';
import OrderStatusTag from '../orders/OrderStatusTag';
import Column from '../ui/Column';
import IconTile from '../ui/IconTile';
import Row from '../ui/Row';
import Text from '../ui/Text';

export default function PastOrderRow({ order, onPress }) {
  const { t } = useTranslation();
  const { formatMoney, formatTime, getTranslation } = useFormat();
  const itemNames = listActiveLines(order).map((line) => getTranslation(line));
  const isDelivered = order.status === 'delivered';

  return (
    <Touchable style={styles.row} onPress={onPress}>
      <IconTile name={isDelivered ? 'bag-check' : 'bag-remove'} tone={isDelivered ? 'success' : 'error'} />
      <Column grow>
        <Row>
          <Text variant="label" grow>
            {t('common.orderNumber', { number: order.number })}
          </Text>
          <Text variant="label" color={isDelivered ? 'text' : 'hint'}>
            {formatMoney(order.subtotal, order.currency)}
          </Text>
        </Row>
        <Text color="secondary" numberOfLines={1}>
          {joinDetails(...itemNames)}
        </Text>
        <Row>
          <Text variant="caption" color="hint" grow>
            {joinDetails(formatTime(order.createdAt, order.timeZone), order.customerName)}
          </Text>
          <OrderStatusTag order={order} />
        </Row>
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
