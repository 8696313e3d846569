import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/core/useFormat';
import { formatOrderNumber } from '../../utils/format';
import { joinDetails } from '../../utils/text';
import Column from '../ui/Column';
import Row from '../ui/Row';
import Text from '../ui/Text';
import OrderDueTag from './OrderDueTag';

export default function StoreOrderSummary({ order }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  return (
    <Column>
      <Row justify="space-between" gap="xs" wrap>
        <Text variant="title">{formatOrderNumber(order.number)}</Text>
        <OrderDueTag order={order} />
      </Row>
      <Text color="hint">
        {joinDetails(
          t(`common.payMethods.${order.payMethod}`),
          formatMoney(order.subtotal, order.currency),
          order.customerName,
        )}
      </Text>
    </Column>
  );
}
