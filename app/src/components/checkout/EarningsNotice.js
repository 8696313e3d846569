import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/core/useFormat';
import { formatNumber } from '../../utils/format';
import { isZeroAmount } from '../../utils/money';
import Notice from '../ui/Notice';

export default function EarningsNotice({ quote }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const { pointsEarned, cashbackEarned, currency } = quote;
  const [first, second] = [
    pointsEarned > 0 &&
      t('checkout.earn.points', { count: pointsEarned, points: formatNumber(pointsEarned) }),
    !isZeroAmount(cashbackEarned) &&
      t('checkout.earn.cashback', { amount: formatMoney(cashbackEarned, currency) }),
  ].filter(Boolean);

  if (!first) return null;
  return (
    <Notice
      art="coin"
      message={t(second ? 'checkout.earn.both' : 'checkout.earn.single', { first, second })}
    />
  );
}
