import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/core/useFormat';
import Chip from '../controls/Chip';
import HorizontalScroll from '../layout/HorizontalScroll';
import MonthSheet, { MONTH_AND_YEAR_OPTIONS } from './MonthSheet';

/** Takes the result of useSalesPeriod. Recent days are chips, and months are in a sheet. */
export default function PeriodSelector({ periods, period, selectPeriod }) {
  const { t } = useTranslation();
  const { formatLocalDate } = useFormat();
  const [isPickingMonth, setIsPickingMonth] = useState(false);
  const isMonthSelected = !period.dayCount;

  return (
    <>
      <HorizontalScroll>
        {periods
          .filter(({ dayCount }) => dayCount)
          .map(({ key, dayCount }) => (
            <Chip
              key={key}
              role="radio"
              label={t('sales.recentDays', { count: dayCount })}
              selected={key === period.key}
              onPress={() => selectPeriod(key)}
            />
          ))}
        <Chip
          label={
            isMonthSelected ? formatLocalDate(period.startDate, MONTH_AND_YEAR_OPTIONS) : t('sales.month')
          }
          endIcon="chevron-down"
          selected={isMonthSelected}
          onPress={() => setIsPickingMonth(true)}
        />
      </HorizontalScroll>
      {isPickingMonth && (
        <MonthSheet
          months={periods.filter(({ dayCount }) => !dayCount)}
          selectedKey={period.key}
          onSelect={selectPeriod}
          onClose={() => setIsPickingMonth(false)}
        />
      )}
    </>
  );
}
