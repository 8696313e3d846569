import { useTranslation } from 'react-i18next';

import { useBalanceFormat } from '../../hooks/settlement/useBalanceFormat';
import { getMagnitude, isNegativeAmount } from '../../utils/money';
import Text from '../ui/Text';
import BalanceCard from '../wallet/BalanceCard';

/** What the platform owes, under `label`. A negative `payable` is shown as owed to the platform. */
export default function PayableCard({ label, payable, cash, currency, art }) {
  const { t } = useTranslation();
  const formatBalance = useBalanceFormat(currency);
  return (
    <BalanceCard
      label={isNegativeAmount(payable) ? t('settlement.owedToPlatform') : label}
      amountText={formatBalance(getMagnitude(payable))}
      art={art}
    >
      {cash !== undefined && (
        <>
          <Text color="onFill">{t('settlement.cashInHand')}</Text>
          <Text variant="subtitle" color="onFill">
            {formatBalance(cash)}
          </Text>
        </>
      )}
    </BalanceCard>
  );
}
