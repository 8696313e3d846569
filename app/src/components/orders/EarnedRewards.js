import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/core/useFormat';
import { formatNumber } from '../../utils/format';
import { isZeroAmount } from '../../utils/money';
import { joinDetails } from '../../utils/text';
import Notice from '../ui/Notice';

export default function EarnedRewards({ order: { pointsEarned, cashbackEarned, currency } }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const message = joinDetails(
    pointsEarned > 0 && t('orders.earnedPoints', { count: pointsEarned, points: formatNumber(pointsEarned) }),
    !isZeroAmount(cashbackEarned) &&
      t('orders.earnedCashback', { amount: formatMoney(cashbackEarned, currency) }),
  );
  return message ? <Notice art="coin" message={message} /> : null;
}
