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

function selectLabelOptions(dayCount) {
  if (dayCount === DAYS_PER_WEEK) return { weekday: 'narrow' };
  return dayCount < 2 * DAYS_PER_WEEK ? { day: 'numeric' } : { day: 'numeric', month: 'short' };
}

/** The totals of a period that has sales, a bar for each day, and the figures of the selected day. */
export default function SalesChartCard({ summary }) {
  const { t } = useTranslation();
  const { formatLocalDate, formatMoney } = useFormat();
  const [selectedDate, setSelectedDate] = useState(null);
  const { days, currency } = summary;
  const selectedDay =
    days.find(({ date }) => date === selectedDate) ?? days.findLast((day) => day.orderCount > 0);
  const formatOrderCount = (count) => t('sales.orderCount', { count, quantity: formatNumber(count) });
  const describeDay = (day) =>
    joinDetails(formatLocalDate(day.date, FULL_DATE_OPTIONS), formatOrderCount(day.orderCount));

  const bars = days.map((day) => ({
    key: day.date,
    value: Number(day.amount),
    label: formatLocalDate(day.date, selectLabelOptions(days.length)),
    description: joinDetails(describeDay(day), formatMoney(day.amount, currency)),
  }));

  return (
    <Card>
      <Column accessible>
        <Text variant="headline">{formatMoney(summary.amount, currency)}</Text>
        <Text color="hint">
          {joinDetails(
            formatOrderCount(summary.orderCount),
            t('sales.average', { amount: formatMoney(summary.averageAmount, currency) }),
          )}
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
