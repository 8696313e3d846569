import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/core/useFormat';
import { formatNumber } from '../../utils/format';
import { joinDetails } from '../../utils/text';
import BarChart from '../data/BarChart';
import Card from '../ui/Card';
import Column from '../ui/Column';
import Divider from '../ui/Divider';
import Row from '../ui/Row';
import Text from '../ui/Text';

const DAYS_PER_WEEK = 7;
const FULL_DATE_OPTIONS = { weekday: 'short', day: 'numeric', month: 'short' };

/** The period's totals, a bar for each day, and the figures of the selected day, which is the last by default. */
export default function SalesChartCard({ summary }) {
  const { t } = useTranslation();
  const { formatLocalDate, formatMoney } = useFormat();
  const [selectedDate, setSelectedDate] = useState(null);
  const { days, currency } = summary;
  const selectedDay = days.find(({ date }) => date === selectedDate) ?? days.at(-1);
  const formatOrderCount = (count) => t('sales.orderCount', { count, quantity: formatNumber(count) });
  const describeDay = (day) =>
    joinDetails(formatLocalDate(day.date, FULL_DATE_OPTIONS), formatOrderCount(day.orderCount));
  const labelOptions = days.length === DAYS_PER_WEEK ? { weekday: 'narrow' } : { day: 'numeric' };

  const bars = days.map((day) => ({
    key: day.date,
    value: Number(day.amount),
    label: formatLocalDate(day.date, days.length > DAYS_PER_WEEK + 1 ? undefined : labelOptions),
    description: joinDetails(describeDay(day), formatMoney(day.amount, currency)),
  }));

  return (
    <Card>
      <Column accessible>
        <Text variant="headline">{formatMoney(summary.amount, currency)}</Text>
        <Text color="hint">
          {summary.orderCount > 0
            ? joinDetails(
                formatOrderCount(summary.orderCount),
                t('sales.average', { amount: formatMoney(summary.averageAmount, currency) }),
              )
            : t('sales.noSales')}
        </Text>
      </Column>
      <BarChart bars={bars} selectedKey={selectedDay.date} onSelect={setSelectedDate} />
      <Divider />
      <Row>
        <Text color="secondary" grow>
          {describeDay(selectedDay)}
        </Text>
        <Text variant="label">{formatMoney(selectedDay.amount, currency)}</Text>
      </Row>
    </Card>
  );
}
