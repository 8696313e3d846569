import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../../constants/theme';
import { useHoursFormat } from '../../../hooks/store/useHoursFormat';
import { getDayIntervals, WEEKDAYS } from '../../../utils/storeProfile/hours';
import { joinDetails } from '../../../utils/text';
import Touchable from '../../controls/Touchable';
import RowGroup from '../../data/RowGroup';
import FieldError from '../../forms/FieldError';
import Column from '../../ui/Column';
import Icon from '../../ui/Icon';
import Tag from '../../ui/Tag';
import Text from '../../ui/Text';
import DayHoursSheet from './DayHoursSheet';

function DayRow({ day, intervals, error, onPress }) {
  const { formatIntervals, formatWeekday } = useHoursFormat();
  const lines = formatIntervals(intervals);
  const isOpen = intervals.length > 0;

  return (
    <Touchable
      aria-label={joinDetails(formatWeekday(day), ...lines, error)}
      style={styles.row}
      onPress={onPress}
    >
      <Icon name={isOpen ? 'ellipse' : 'ellipse-outline'} size={10} color={isOpen ? 'successFill' : 'hint'} />
      <Text variant="label">{formatWeekday(day)}</Text>
      <Column grow align="flex-end">
        {lines.map((line, index) => (
          <Text key={index} align="end" color={isOpen ? 'secondary' : 'hint'}>
            {line}
          </Text>
        ))}
        {Boolean(error) && <Tag tone="error" icon="alert-circle" label={error} />}
      </Column>
      <Icon name="chevron-forward" size={18} color="hint" />
    </Touchable>
  );
}

/** The `hours` field of `form`: one row per weekday, edited in a sheet. */
export default function WeeklyHoursField({ form }) {
  const { t } = useTranslation();
  const [editedDay, setEditedDay] = useState(null);
  const {
    field: { value: hours, onChange },
    fieldState,
  } = useController({
    control: form.control,
    name: 'hours',
    rules: { required: t('storeProfile.hours.required') },
  });
  const refusal = form.formState.errors.root;
  const overlappingDay = refusal?.code === 'hours_overlap' ? refusal.details.day : undefined;

  return (
    <Column gap="xs">
      <RowGroup>
        {WEEKDAYS.map((day) => (
          <DayRow
            key={day}
            day={day}
            intervals={getDayIntervals(hours, day)}
            error={day === overlappingDay && t('storeProfile.hours.overlap')}
            onPress={() => setEditedDay(day)}
          />
        ))}
      </RowGroup>
      <FieldError message={fieldState.error?.message} />
      {editedDay !== null && (
        <DayHoursSheet hours={hours} day={editedDay} onChange={onChange} onClose={() => setEditedDay(null)} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 48,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
});
