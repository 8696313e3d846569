import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/controls/Button';
import Screen from '../../../components/layout/Screen';
import PayableCard from '../../../components/settlement/PayableCard';
import SettlementEntryRow from '../../../components/settlement/SettlementEntryRow';
import TransferSheet from '../../../components/settlement/TransferSheet';
import GroupedQueryList from '../../../components/states/GroupedQueryList';
import Notice from '../../../components/ui/Notice';
import Row from '../../../components/ui/Row';
import BalanceSkeleton from '../../../components/wallet/BalanceSkeleton';
import { useFormat } from '../../../hooks/core/useFormat';
import { useAccountName } from '../../../hooks/settlement/useAccountName';
import { useSettlementAccount, useSettlementEntries } from '../../../hooks/settlement/useSettlement';
import { compareAmounts, isZeroAmount } from '../../../utils/money';
import { combineListQuery } from '../../../utils/queries';
import { isolateLeftToRight } from '../../../utils/text';

function listDueTransferKinds({ cash, payable }) {
  const balancesByKind = { payout: payable, cash_deposit: cash };
  return Object.keys(balancesByKind).filter((kind) => compareAmounts(balancesByKind[kind], '0') > 0);
}

function AccountSummary({ account }) {
  const { t } = useTranslation();
  const isRider = account.party === 'rider';
  return (
    <>
      <PayableCard
        label={t(`settlement.parties.${account.party}.payable`)}
        payable={account.payable}
        cash={isRider ? account.cash : undefined}
        currency={account.currency}
        art={isRider ? 'moneyBag' : 'store'}
      />
      {isZeroAmount(account.payable) && isZeroAmount(account.cash) && (
        <Notice tone="success" icon="checkmark-circle" message={t('settlement.settledNotice')} />
      )}
      {account.isOverCashLimit && <Notice icon="warning" message={t('settlement.overLimitNotice')} />}
      {account.isDeleted && (
        <Notice tone="info" icon="information-circle" message={t('settlement.deletedNotice')} />
      )}
    </>
  );
}

export default function SettlementAccountScreen({ route }) {
  const { partyId, timeZone } = route.params;
  const { t } = useTranslation();
  const { formatDay } = useFormat();
  const getAccountName = useAccountName();
  const accountQuery = useSettlementAccount(partyId);
  const entriesQuery = useSettlementEntries(partyId);
  const [transferKind, setTransferKind] = useState(null);
  const account = accountQuery.data;
  const dueKinds = account ? listDueTransferKinds(account) : [];

  const renderTransferButton = (kind) => (
    <Button
      key={kind}
      grow
      variant={kind === dueKinds.at(-1) ? 'primary' : 'secondary'}
      label={t(`settlement.transfers.${kind}.action`)}
      onPress={() => setTransferKind(kind)}
    />
  );

  return (
    <Screen
      title={account ? getAccountName(account) : t('settlement.title')}
      subtitle={account?.phone && isolateLeftToRight(account.phone)}
      footer={dueKinds.length > 0 && <Row align="stretch">{dueKinds.map(renderTransferButton)}</Row>}
    >
      <GroupedQueryList
        query={combineListQuery(entriesQuery, accountQuery)}
        header={account && <AccountSummary account={account} />}
        skeleton={account ? undefined : <BalanceSkeleton />}
        getGroupTitle={(entry) => formatDay(entry.at, timeZone)}
        renderRow={(entry) => <SettlementEntryRow entry={entry} timeZone={timeZone} />}
      />
      {transferKind !== null && (
        <TransferSheet account={account} kind={transferKind} onClose={() => setTransferKind(null)} />
      )}
    </Screen>
  );
}
