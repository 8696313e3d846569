import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/core/useFormat';
import { joinDetails } from '../../utils/text';
import EntryRow from '../wallet/EntryRow';

const APPEARANCES = {
  sale: { icon: 'bag-check', tone: 'success' },
  delivery_pay: { icon: 'bicycle', tone: 'success' },
  cancellation_pay: { icon: 'shield-checkmark', tone: 'success' },
  refund_charge: { icon: 'receipt', tone: 'error' },
  payout: { icon: 'wallet', tone: 'info' },
  // Collected cash is a debt, so it does not get the color of a credit.
  cash_collection: { icon: 'cash', tone: 'warning', creditColor: 'warning' },
  cash_deposit: { icon: 'download', tone: 'info' },
};

export default function SettlementEntryRow({ entry, timeZone }) {
  const { t } = useTranslation();
  const { formatMoney, formatTime } = useFormat();
  const orderText = entry.orderNumber && t('common.orderNumber', { number: entry.orderNumber });
  return (
    <EntryRow
      {...APPEARANCES[entry.kind]}
      title={t(`settlement.kinds.${entry.kind}`)}
      subtitle={joinDetails(orderText, formatTime(entry.at, timeZone))}
      amount={entry.amount}
      formatMagnitude={(amount) => formatMoney(amount, entry.currency)}
    />
  );
}
