import { useTranslation } from 'react-i18next';

import { useListField } from '../../../hooks/forms/useListField';
import { useHoursFormat } from '../../../hooks/store/useHoursFormat';
import { getServerTime } from '../../../services/serverClock';
import { getLocalDate } from '../../../utils/format';
import { DEFAULT_INTERVAL } from '../../../utils/storeProfile/hours';
import { joinDetails } from '../../../utils/text';
import ListRow from '../../data/ListRow';
import RowGroup from '../../data/RowGroup';
import Art from '../../ui/Art';
import OverrideSheet from './OverrideSheet';

/** The `hoursOverrides` field of `form`. */
export default function OverridesField({ form, timeZone }) {
  const { t } = useTranslation();
  const { formatDateRange, formatIntervals } = useHoursFormat();
  const overrides = useListField(form, 'hoursOverrides');

  function addOverride() {
    const today = getLocalDate(getServerTime(), timeZone);
    overrides.addEntry({ label: '', startsOn: today, endsOn: today, intervals: [DEFAULT_INTERVAL] });
  }

  return (
    <>
      <RowGroup>
        {overrides.entries.map((override, index) => (
          <ListRow
            key={index}
            leading={<Art name={override.intervals.length > 0 ? 'calendar' : 'sleep'} size={40} />}
            title={override.label}
            subtitle={joinDetails(formatDateRange(override), ...formatIntervals(override.intervals))}
            onPress={() => overrides.editEntry(index)}
          />
        ))}
        {overrides.canAddEntry && (
          <ListRow
            icon="add"
            title={t('storeProfile.overrides.add')}
            subtitle={t('storeProfile.overrides.hint')}
            onPress={addOverride}
          />
        )}
      </RowGroup>
      {overrides.draft && <OverrideSheet override={overrides.draft} {...overrides.sheetProps} />}
    </>
  );
}
