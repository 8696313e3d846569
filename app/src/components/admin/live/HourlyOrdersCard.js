import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../../hooks/core/useFormat';
import { formatNumber } from '../../../utils/format';
import { joinDetails } from '../../../utils/text';
import BarChart from '../../data/BarChart';
import Card from '../../ui/Card';
import Row from '../../ui/Row';
import Text from '../../ui/Text';

export default function HourlyOrdersCard({ board, timeZone }) {
  const { t } = useTranslation();
  const { formatShortTime } = useFormat();
  const [selectedKey, setSelectedKey] = useState(null);
  const bars = board.hourlyOrderCounts.map(({ startsAt, orderCount }) => {
    const label = formatShortTime(startsAt, timeZone);
    const description = joinDetails(label, t('admin.live.orderCount', { count: orderCount }));
    return { key: startsAt, value: orderCount, label, description };
  });
  const selectedBar = bars.find((bar) => bar.key === selectedKey);

  return (
    <Card>
      <Row>
        <Text role="heading" variant="subtitle" grow>
          {t('admin.live.ordersByHour')}
        </Text>
        <Text color="hint">
          {selectedBar?.description ??
            t('admin.live.todayCount', { number: formatNumber(board.todayOrderCount) })}
        </Text>
      </Row>
      <BarChart
        bars={bars}
        selectedKey={(selectedBar ?? bars.at(-1)).key}
        onSelect={(key) => setSelectedKey(key === selectedKey ? null : key)}
      />
    </Card>
  );
}
