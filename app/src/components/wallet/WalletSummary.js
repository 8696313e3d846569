import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/core/useFormat';
import { formatNumber } from '../../utils/format';
import { isZeroAmount } from '../../utils/money';
import { joinDetails } from '../../utils/text';
import ListRow from '../data/ListRow';
import RowGroup from '../data/RowGroup';
import Notice from '../ui/Notice';
import SectionTitle from '../ui/SectionTitle';
import ReferralCard from './ReferralCard';
import RewardsCard from './RewardsCard';

/** Everything above the wallet's history. */
export default function WalletSummary({ wallet, onEnterCode }) {
  const { t } = useTranslation();
  const { formatMoney, formatPrice, getCurrencySymbol } = useFormat();
  const { referralBonus, referralStatus, otherBalances } = wallet;

  return (
    <>
      <RewardsCard rewards={wallet} />
      {otherBalances.length > 0 && (
        <RowGroup>
          {otherBalances.map(({ currency, points, cashback }) => (
            <ListRow
              key={currency}
              icon="globe"
              tone="info"
              title={joinDetails(
                formatMoney(cashback, currency),
                t('wallet.points', { count: points, quantity: formatNumber(points) }),
              )}
              subtitle={t('wallet.otherCurrency', { currency: getCurrencySymbol(currency) })}
            />
          ))}
        </RowGroup>
      )}
      {referralStatus === 'pending' && !isZeroAmount(referralBonus) && (
        <Notice
          tone="success"
          art="party"
          message={t('wallet.referral.pending', { amount: formatPrice(referralBonus, wallet.currency) })}
        />
      )}
      <ReferralCard code={wallet.referralCode} bonus={referralBonus} currency={wallet.currency} />
      {referralStatus === 'open' && (
        <RowGroup>
          <ListRow
            icon="ticket"
            title={t('wallet.enterCode.title')}
            subtitle={t('wallet.enterCode.hint')}
            onPress={onEnterCode}
          />
        </RowGroup>
      )}
      <SectionTitle title={t('wallet.history')} />
    </>
  );
}
