import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import { useFormat } from '../../hooks/core/useFormat';
import { listActiveLines } from '../../utils/orders/lines';
import { joinDetails } from '../../utils/text';
import Touchable from '../controls/Touchable';
import OrderStatusTag from '../orders/OrderStatusTag';
import Row from '../ui/Row';
import Text from '../ui/Text';

export default function PastOrderRow({ order, onPress }) {
  const { t } = useTranslation();
  const { formatDayAndTime, formatMoney, getTranslation } = useFormat();
  const itemNames = listActiveLines(order).map((line) => getTranslation(line));

  return (
    <Touchable style={styles.row} onPress={onPress}>
      <Row>
        <Text variant="subtitle" grow>
          {t('common.orderNumber', { number: order.number })}
        </Text>
        <Text variant="subtitle">{formatMoney(order.subtotal, order.currency)}</Text>
      </Row>
      <Text color="secondary" numberOfLines={1}>
        {joinDetails(...itemNames)}
      </Text>
      <Row>
        <Text variant="caption" color="hint" grow>
          {joinDetails(formatDayAndTime(order.createdAt, order.timeZone), order.customerName)}
        </Text>
        <OrderStatusTag order={order} />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: 2, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
