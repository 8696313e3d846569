import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import AdminCityView from '../../../components/admin/AdminCityView';
import CitySwitcher from '../../../components/admin/CitySwitcher';
import ChipSelector from '../../../components/controls/ChipSelector';
import SearchField from '../../../components/forms/SearchField';
import Screen from '../../../components/layout/Screen';
import AccountRow from '../../../components/settlement/AccountRow';
import PayableCard from '../../../components/settlement/PayableCard';
import EmptyState from '../../../components/states/EmptyState';
import GroupedQueryList from '../../../components/states/GroupedQueryList';
import BalanceSkeleton from '../../../components/wallet/BalanceSkeleton';
import { useSearchText } from '../../../hooks/forms/useSearchText';
import { useSettlementAccounts, useSettlementTotals } from '../../../hooks/settlement/useSettlement';
import { combineListQuery } from '../../../utils/queries';

const PARTY_ICONS = { store: 'storefront-outline', rider: 'bicycle-outline' };

function TotalsCard({ totals, party }) {
  const { t } = useTranslation();
  const partyProps =
    party === 'store'
      ? { art: 'store', payable: totals.storePayable }
      : { art: 'moneyBag', payable: totals.riderPayable, cash: totals.riderCash };
  return (
    <PayableCard label={t(`settlement.parties.${party}.total`)} currency={totals.currency} {...partyProps} />
  );
}

function AccountList({ city, party, onOpenAccount }) {
  const { t } = useTranslation();
  const search = useSearchText();
  const totalsQuery = useSettlementTotals(city.id);
  const accountsQuery = useSettlementAccounts(city.id, { party, q: search.q });
  const emptyKey = search.q ? 'settlement.noMatches' : 'settlement.empty';

  return (
    <GroupedQueryList
      query={combineListQuery(accountsQuery, totalsQuery)}
      header={
        totalsQuery.data && (
          <>
            <TotalsCard totals={totalsQuery.data} party={party} />
            <SearchField
              placeholder={t('settlement.search')}
              value={search.text}
              onChangeText={search.setText}
            />
          </>
        )
      }
      skeleton={totalsQuery.data ? undefined : <BalanceSkeleton />}
      emptyState={
        <EmptyState
          illustration={search.q ? 'magnifier' : 'receipt'}
          title={t(`${emptyKey}.title`)}
          message={t(`${emptyKey}.message`)}
        />
      }
      renderRow={(account) => <AccountRow account={account} onPress={() => onOpenAccount(account)} />}
    />
  );
}

export default function SettlementScreen({ navigation }) {
  const { t } = useTranslation();
  const [party, setParty] = useState('store');
  const partyOptions = Object.entries(PARTY_ICONS).map(([value, icon]) => ({
    value,
    icon,
    label: t(`settlement.parties.${value}.title`),
  }));

  return (
    <Screen title={t('settlement.title')} actions={<CitySwitcher />}>
      <ChipSelector options={partyOptions} value={party} onChange={setParty} />
      <AdminCityView skeleton={<BalanceSkeleton />}>
        {(city) => (
          <AccountList
            key={party}
            city={city}
            party={party}
            onOpenAccount={({ id }) =>
              navigation.navigate('SettlementAccount', { partyId: id, timeZone: city.timeZone })
            }
          />
        )}
      </AdminCityView>
    </Screen>
  );
}
