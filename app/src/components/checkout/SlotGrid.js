import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useFormat } from '../../hooks/core/useFormat';
import { groupSlotsByDate } from '../../utils/checkout/slots';
import { getLocalDate } from '../../utils/format';
import { joinDetails } from '../../utils/text';
import ChipSelector from '../controls/ChipSelector';
import Notice from '../ui/Notice';
import Row from '../ui/Row';
import ChoiceTile from './ChoiceTile';

/** A row of days above the start times of the chosen day. */
export default function SlotGrid({ slots, timeZone, selectedStart, onSelect }) {
  const { t } = useTranslation();
  const { formatDay, formatLocalDate, formatTime } = useFormat();
  const slotsByDate = useMemo(() => groupSlotsByDate(slots, timeZone), [slots, timeZone]);
  const [chosenDate, setChosenDate] = useState(selectedStart && getLocalDate(selectedStart, timeZone));
  const dates = Object.keys(slotsByDate);
  const shownDate = dates.includes(chosenDate) ? chosenDate : dates[0];
  const dateOptions = dates.map((date) => ({
    value: date,
    label: joinDetails(
      formatLocalDate(date, { weekday: 'short' }),
      formatDay(slotsByDate[date][0].startsAt, timeZone),
    ),
  }));

  return (
    <>
      <View style={styles.dates}>
        <ChipSelector options={dateOptions} value={shownDate} onChange={setChosenDate} />
      </View>
      <ScrollView key={shownDate} contentContainerStyle={styles.content}>
        <Notice tone="secondary" art="alarmClock" message={t('checkout.time.hint')} />
        <Row
          role="radiogroup"
          aria-label={t('checkout.time.choose')}
          gap={null}
          align="stretch"
          wrap
          style={styles.grid}
        >
          {slotsByDate[shownDate].map(({ startsAt }) => (
            <Row key={startsAt} align="stretch" style={styles.cell}>
              <ChoiceTile
                label={formatTime(startsAt, timeZone)}
                selected={startsAt === selectedStart}
                onPress={() => onSelect(startsAt)}
              />
            </Row>
          ))}
        </Row>
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  dates: { paddingVertical: spacing.sm },
  content: { gap: spacing.md, padding: spacing.lg, paddingTop: 0 },
  grid: { margin: -spacing.xs },
  cell: { width: '33.3%', padding: spacing.xs },
});
