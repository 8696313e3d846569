import { formatSignedAmount } from '../../utils/money';
import { useFormat } from '../core/useFormat';

/** Returns a formatter of amounts in `currency` that puts the minus sign of a negative one first. */
export function useBalanceFormat(currency) {
  const { formatMoney } = useFormat();
  return (amount) =>
    formatSignedAmount(amount, (magnitude) => formatMoney(magnitude, currency), { showsPlus: false });
}
