import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import { useFormat } from '../../hooks/core/useFormat';
import { groupSlotsByDayPart, listFirstSlotsOfDays } from '../../utils/checkout/slots';
import ChoiceTile from '../controls/ChoiceTile';
import HorizontalScroll from '../layout/HorizontalScroll';
import TileGrid from '../layout/TileGrid';
import Art from '../ui/Art';
import Column from '../ui/Column';
import Divider from '../ui/Divider';
import Row from '../ui/Row';
import Text from '../ui/Text';

const ART_BY_DAY_PART = { night: 'star', morning: 'alarmClock', afternoon: 'sun', evening: 'crescent' };

/** A row of days above the start times of the chosen day. */
export default function SlotGrid({ slots, timeZone, selectedStart, onSelect }) {
  const { t } = useTranslation();
  const { formatDay, formatLocalDate, formatTime } = useFormat();
  const [chosenDate, setChosenDate] = useState(
    slots.find((slot) => slot.startsAt === selectedStart)?.localDate,
  );
  const shownDate = (slots.find((slot) => slot.localDate === chosenDate) ?? slots[0]).localDate;

  function renderDayPart({ dayPart, slots: dayPartSlots }) {
    const title = t(`checkout.time.dayParts.${dayPart}`);
    return (
      <Column key={dayPart} gap="sm">
        <Row>
          <Art name={ART_BY_DAY_PART[dayPart]} size={24} />
          <Text variant="subtitle">{title}</Text>
        </Row>
        <TileGrid role="radiogroup" aria-label={title}>
          {dayPartSlots.map(({ startsAt }) => (
            <ChoiceTile
              key={startsAt}
              label={formatTime(startsAt, timeZone)}
              selected={startsAt === selectedStart}
              onPress={() => onSelect(startsAt)}
            />
          ))}
        </TileGrid>
      </Column>
    );
  }

  return (
    <>
      <HorizontalScroll style={styles.days}>
        {listFirstSlotsOfDays(slots).map(({ localDate, startsAt }) => (
          <ChoiceTile
            key={localDate}
            label={formatDay(startsAt, timeZone)}
            description={formatLocalDate(localDate, { weekday: 'long' })}
            selected={localDate === shownDate}
            style={styles.day}
            onPress={() => setChosenDate(localDate)}
          />
        ))}
      </HorizontalScroll>
      <Divider />
      <ScrollView key={shownDate} contentContainerStyle={styles.content}>
        <Text color="hint">{t('checkout.time.hint')}</Text>
        {groupSlotsByDayPart(slots, shownDate).map(renderDayPart)}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  days: { marginVertical: spacing.sm },
  day: { flexBasis: 'auto', minWidth: 96 },
  content: { gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.md },
});
