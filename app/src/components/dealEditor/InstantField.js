import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { convertToInstant, getLocalTime } from '../../utils/deals/localTime';
import { getLocalDate } from '../../utils/format';
import DateTimeField from '../forms/DateTimeField';
import FieldError from '../forms/FieldError';
import Column from '../ui/Column';
import Row from '../ui/Row';

/** Edits the ISO instant `name` of `form` as a date and a time in `timeZone`. */
export default function InstantField({ form, name, rules, timeZone, dateLabel, timeLabel }) {
  const { field, fieldState } = useController({ control: form.control, name, rules });
  const localDate = getLocalDate(field.value, timeZone);
  const localTime = getLocalTime(field.value, timeZone);

  return (
    <Column gap="xs">
      <Row wrap align="flex-end">
        <DateTimeField
          mode="date"
          label={dateLabel}
          value={localDate}
          style={styles.date}
          onChange={(date) => field.onChange(convertToInstant(date, localTime, timeZone))}
        />
        <DateTimeField
          mode="time"
          label={timeLabel}
          value={localTime}
          style={styles.time}
          onChange={(time) => field.onChange(convertToInstant(localDate, time, timeZone))}
        />
      </Row>
      <FieldError message={fieldState.error?.message} />
    </Column>
  );
}

const styles = StyleSheet.create({
  date: { flexGrow: 1, flexBasis: 170 },
  time: { flexGrow: 1, flexBasis: 130 },
});
