import { useTranslation } from 'react-i18next';

import { useFormat } from '../../../hooks/core/useFormat';
import { joinDetails } from '../../../utils/text';
import ChipSelector from '../../controls/ChipSelector';
import BarChart from '../../data/BarChart';
import Card from '../../ui/Card';
import Column from '../../ui/Column';
import Row from '../../ui/Row';
import Text from '../../ui/Text';

const DAY_OPTIONS = { weekday: 'long', day: 'numeric', month: 'short' };

/** `onSelectDate` receives a date, or null for the whole week. */
export default function EarningsChart({ week, selectedDay, onSelectDate }) {
  const { t } = useTranslation();
  const { formatLocalDate, formatPrice } = useFormat();
  const { amount, deliveryCount } = selectedDay ?? week;
  const lastDate = week.days.at(-1).date;

  const bars = week.days.map((day) => ({
    key: day.date,
    value: Math.max(0, Number(day.amount)),
    label: formatLocalDate(day.date, { weekday: 'narrow' }),
    description: joinDetails(formatLocalDate(day.date, DAY_OPTIONS), formatPrice(day.amount, week.currency)),
  }));

  return (
    <Card>
      <Column>
        <Row>
          <Text weight="medium" color="secondary" grow>
            {selectedDay
              ? formatLocalDate(selectedDay.date, DAY_OPTIONS)
              : t('rider.earnings.dateRange', {
                  first: formatLocalDate(week.days[0].date),
                  last: formatLocalDate(lastDate),
                })}
          </Text>
          <ChipSelector
            wrap
            options={['day', 'week'].map((value) => ({ value, label: t(`rider.earnings.${value}`) }))}
            value={selectedDay ? 'day' : 'week'}
            onChange={(period) => onSelectDate(period === 'day' ? lastDate : null)}
          />
        </Row>
        <Text variant="display">{formatPrice(amount, week.currency)}</Text>
        <Text color="hint">{t('rider.earnings.deliveryCount', { count: deliveryCount })}</Text>
      </Column>
      <BarChart bars={bars} selectedKey={selectedDay?.date} onSelect={onSelectDate} />
    </Card>
  );
}
