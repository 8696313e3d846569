import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/core/useFormat';
import Chip from '../controls/Chip';
import OptionSheet from '../forms/OptionSheet';
import HorizontalScroll from '../layout/HorizontalScroll';

const MONTH_OPTIONS = { month: 'long', year: 'numeric' };

/** Takes the result of useSalesPeriod. Recent days are chips, and months are in a sheet. */
export default function PeriodSelector({ periods, period, selectPeriod }) {
  const { t } = useTranslation();
  const { formatLocalDate } = useFormat();
  const [isPickingMonth, setIsPickingMonth] = useState(false);
  const isMonthSelected = !period.dayCount;
  const monthOptions = periods
    .filter(({ dayCount }) => !dayCount)
    .map(({ key, startDate }) => ({ value: key, label: formatLocalDate(startDate, MONTH_OPTIONS) }));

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
          label={isMonthSelected ? formatLocalDate(period.startDate, MONTH_OPTIONS) : t('sales.month')}
          endIcon="chevron-down"
          selected={isMonthSelected}
          onPress={() => setIsPickingMonth(true)}
        />
      </HorizontalScroll>
      {isPickingMonth && (
        <OptionSheet
          title={t('sales.chooseMonth')}
          options={monthOptions}
          value={period.key}
          onChange={selectPeriod}
          onClose={() => setIsPickingMonth(false)}
        />
      )}
    </>
  );
}
