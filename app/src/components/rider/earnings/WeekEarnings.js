import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../../hooks/core/useFormat';
import { useEarningEntries, useRiderStatus } from '../../../hooks/rider/useRider';
import StatTiles from '../../data/StatTiles';
import EmptyState from '../../states/EmptyState';
import GroupedQueryList from '../../states/GroupedQueryList';
import Column from '../../ui/Column';
import EarningRow from './EarningRow';
import EarningsChart from './EarningsChart';

/** The chart of `week`, the rider's balances, and the jobs of the whole week or of one selected day. */
export default function WeekEarnings({ week, onRefresh, onOpenJob }) {
  const { t } = useTranslation();
  const { formatDay, formatPrice } = useFormat();
  const { data: status, refetch: refetchStatus } = useRiderStatus();
  const [selectedDate, setSelectedDate] = useState(null);
  const selectedDay = week.days.find((day) => day.date === selectedDate);
  const days = selectedDay ? [selectedDay] : week.days;
  const entriesQuery = useEarningEntries({ firstDate: days[0].date, dayCount: days.length });
  const refetchAll = () => Promise.all([entriesQuery.refetch(), refetchStatus(), onRefresh()]);

  const header = (
    <Column gap="md">
      <EarningsChart week={week} selectedDay={selectedDay} onSelectDate={setSelectedDate} />
      {status && (
        <StatTiles
          stats={[
            { label: t('rider.earnings.unpaid'), value: formatPrice(status.unpaidEarnings, status.currency) },
            { label: t('rider.cashInHand'), value: formatPrice(status.cashBalance, status.currency) },
          ]}
        />
      )}
    </Column>
  );

  return (
    <GroupedQueryList
      query={{ ...entriesQuery, refetch: refetchAll }}
      header={header}
      emptyState={
        <EmptyState
          illustration="moneyBag"
          title={t('rider.earnings.empty.title')}
          message={t('rider.earnings.empty.message')}
        />
      }
      getGroupTitle={(entry) => formatDay(entry.createdAt, week.timeZone)}
      renderRow={(entry) => (
        <EarningRow entry={entry} timeZone={week.timeZone} onPress={() => onOpenJob(entry.orderId)} />
      )}
    />
  );
}
