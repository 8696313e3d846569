import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/core/useFormat';
import { formatNumber } from '../../utils/format';
import Art from '../ui/Art';
import Row from '../ui/Row';
import Text from '../ui/Text';
import BalanceCard from './BalanceCard';

export default function RewardsCard({ rewards: { currency, cashback, points, pointsAmount } }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  return (
    <BalanceCard label={t('wallet.cashback')} amountText={formatMoney(cashback, currency)} art="moneyBag">
      <Row>
        <Art name="coin" size={24} />
        <Text variant="subtitle" color="onFill">
          {t('wallet.points', { count: points, quantity: formatNumber(points) })}
        </Text>
      </Row>
      <Text color="onFill">{t('wallet.worth', { amount: formatMoney(pointsAmount, currency) })}</Text>
    </BalanceCard>
  );
}
