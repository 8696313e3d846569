import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/core/useFormat';
import { formatNumber } from '../../utils/format';
import { joinDetails } from '../../utils/text';
import EntryRow from './EntryRow';

const ICONS = {
  points_earn: 'sparkles',
  points_spend: 'bag-handle',
  points_return: 'refresh',
  points_reversal: 'remove-circle',
  cashback_earn: 'cash',
  cashback_spend: 'bag-handle',
  cashback_return: 'refresh',
  cashback_reversal: 'remove-circle',
  cashback_refund: 'receipt',
  referral: 'gift',
};

export default function LedgerEntryRow({ entry, timeZone }) {
  const { t } = useTranslation();
  const { formatDay, formatMoney, getTranslation } = useFormat();
  const orderText = entry.orderNumber && t('common.orderNumber', { number: entry.orderNumber });
  return (
    <EntryRow
      icon={ICONS[entry.kind]}
      title={t(`wallet.kinds.${entry.kind}`)}
      subtitle={joinDetails(getTranslation(entry, 'storeName') || orderText, formatDay(entry.at, timeZone))}
      amount={entry.amount}
      formatMagnitude={
        entry.kind.startsWith('points_') ? formatNumber : (amount) => formatMoney(amount, entry.currency)
      }
    />
  );
}
