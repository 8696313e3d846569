import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/core/useFormat';
import { formatNumber } from '../../utils/format';
import { isZeroAmount } from '../../utils/money';
import AmountRow from '../data/AmountRow';
import Column from '../ui/Column';
import Divider from '../ui/Divider';

/** How the total of an order or a quote is made up, for its customer or an admin. */
export default function OrderBreakdown({ order }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const formatAmount = (amount) => formatMoney(amount, order.currency);

  function renderDeduction(label, amount) {
    if (!amount || isZeroAmount(amount)) return null;
    return <AmountRow color="success" label={label} value={`− ${formatAmount(amount)}`} />;
  }

  return (
    <Column gap="sm">
      {order.kind === 'goods' && (
        <AmountRow label={t('orders.breakdown.subtotal')} value={formatAmount(order.subtotal)} />
      )}
      <AmountRow
        label={t('orders.breakdown.deliveryFee')}
        value={isZeroAmount(order.deliveryFee) ? t('browse.free') : formatAmount(order.deliveryFee)}
      />
      {renderDeduction(
        order.couponCode
          ? t('orders.breakdown.coupon', { code: order.couponCode })
          : t('orders.breakdown.promotion'),
        order.discount,
      )}
      {renderDeduction(
        t('orders.breakdown.points', { count: order.pointsUsed, points: formatNumber(order.pointsUsed) }),
        order.pointsAmount,
      )}
      {renderDeduction(t('orders.breakdown.cashback'), order.cashbackUsed)}
      <Divider />
      <AmountRow isTotal label={t('orders.breakdown.total')} value={formatAmount(order.total)} />
      {renderDeduction(t('orders.breakdown.refunded'), order.refundedAmount)}
    </Column>
  );
}
