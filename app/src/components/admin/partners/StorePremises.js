import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../../constants/theme';
import { useHoursFormat } from '../../../hooks/store/useHoursFormat';
import { getDayIntervals, WEEKDAYS } from '../../../utils/storeProfile/hours';
import AmountRow from '../../data/AmountRow';
import GeoMap from '../../maps/GeoMap';
import Card from '../../ui/Card';
import Column from '../../ui/Column';

/** Where a store is and when it opens. */
export default function StorePremises({ store }) {
  const { t } = useTranslation();
  const { formatIntervals, formatWeekday } = useHoursFormat();
  const dayRows = WEEKDAYS.map((day) => ({
    label: formatWeekday(day),
    value: formatIntervals(getDayIntervals(store.hours, day)).join('\n'),
  }));
  const isSameEveryDay = dayRows.every(({ value }) => value === dayRows[0].value);
  const rows = isSameEveryDay ? [{ ...dayRows[0], label: t('partners.everyDay') }] : dayRows;

  return (
    <Card padded={false}>
      <GeoMap
        isInteractive={false}
        markers={[{ id: store.id, kind: 'store', point: store.location, label: store.addressLine }]}
        fallback={{ title: store.addressLine }}
        style={styles.map}
      />
      <Column gap="sm" style={styles.hours}>
        {rows.map((row) => (
          <AmountRow key={row.label} {...row} />
        ))}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  map: { minHeight: 140, pointerEvents: 'none' },
  hours: { padding: spacing.lg },
});
