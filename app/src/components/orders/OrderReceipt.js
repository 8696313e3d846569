import { useTranslation } from 'react-i18next';

import { isAborted } from '../../utils/orders/stages';
import { joinDetails } from '../../utils/text';
import Card from '../ui/Card';
import Divider from '../ui/Divider';
import Notice from '../ui/Notice';
import OrderBreakdown from './OrderBreakdown';
import OrderLines from './OrderLines';

const PAY_METHOD_ICONS = { cash: 'cash-outline', card: 'card-outline', wallet: 'wallet-outline' };

export default function OrderReceipt({ order }) {
  const { t } = useTranslation();
  const paymentState = isAborted(order) ? 'released' : order.paymentStatus;
  return (
    <Card>
      <OrderLines order={order} />
      <Divider />
      <OrderBreakdown order={order} />
      <Notice
        tone="secondary"
        icon={PAY_METHOD_ICONS[order.payMethod]}
        message={joinDetails(
          t(`common.payMethods.${order.payMethod}`),
          t(`orders.paymentStatuses.${paymentState}`),
        )}
      />
    </Card>
  );
}
