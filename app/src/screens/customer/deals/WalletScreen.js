import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Screen from '../../../components/layout/Screen';
import EmptyState from '../../../components/states/EmptyState';
import GroupedQueryList from '../../../components/states/GroupedQueryList';
import SignInPrompt from '../../../components/states/SignInPrompt';
import BalanceSkeleton from '../../../components/wallet/BalanceSkeleton';
import LedgerEntryRow from '../../../components/wallet/LedgerEntryRow';
import ReferralCodeSheet from '../../../components/wallet/ReferralCodeSheet';
import WalletSummary from '../../../components/wallet/WalletSummary';
import { useUser } from '../../../hooks/account/useAccount';
import { useDestination } from '../../../hooks/addresses/useDestination';
import { useLedgerEntries, useWallet } from '../../../hooks/wallet/useWallet';
import { combineListQuery } from '../../../utils/queries';

function WalletContent() {
  const { t } = useTranslation();
  const { city } = useDestination();
  const walletQuery = useWallet();
  const entriesQuery = useLedgerEntries();
  const [isEnteringCode, setIsEnteringCode] = useState(false);
  const wallet = walletQuery.data;

  return (
    <>
      <GroupedQueryList
        query={combineListQuery(entriesQuery, walletQuery)}
        header={wallet && <WalletSummary wallet={wallet} onEnterCode={() => setIsEnteringCode(true)} />}
        skeleton={wallet ? undefined : <BalanceSkeleton />}
        emptyState={
          <EmptyState
            illustration="coin"
            title={t('wallet.empty.title')}
            message={t('wallet.empty.message')}
          />
        }
        renderRow={(entry) => <LedgerEntryRow entry={entry} timeZone={city.timeZone} />}
      />
      {isEnteringCode && <ReferralCodeSheet onClose={() => setIsEnteringCode(false)} />}
    </>
  );
}

export default function WalletScreen() {
  const { t } = useTranslation();
  const user = useUser();
  return (
    <Screen title={t('wallet.title')}>
      {user ? <WalletContent /> : <SignInPrompt illustration="moneyBag" message={t('wallet.signIn')} />}
    </Screen>
  );
}
