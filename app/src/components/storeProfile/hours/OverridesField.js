import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useHoursFormat } from '../../../hooks/store/useHoursFormat';
import { getServerTime } from '../../../services/serverClock';
import { getLocalDate } from '../../../utils/format';
import { removeAtIndex, replaceAtIndex } from '../../../utils/lists';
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
  const {
    field: { value: overrides, onChange },
  } = useController({ control: form.control, name: 'hoursOverrides' });
  // `{ override, index }`, where `index` is null for a new override.
  const [draft, setDraft] = useState(null);

  function startNewOverride() {
    const today = getLocalDate(getServerTime(), timeZone);
    const override = { label: '', startsOn: today, endsOn: today, intervals: [DEFAULT_INTERVAL] };
    setDraft({ override, index: null });
  }

  function commitOverrides(newOverrides) {
    onChange(newOverrides);
    setDraft(null);
  }

  const confirmDraft = (override) =>
    commitOverrides(
      draft.index === null ? [...overrides, override] : replaceAtIndex(overrides, draft.index, override),
    );
  const removeDraft = () => commitOverrides(removeAtIndex(overrides, draft.index));

  return (
    <>
      <RowGroup>
        {overrides.map((override, index) => (
          <ListRow
            key={index}
            leading={<Art name={override.intervals.length > 0 ? 'calendar' : 'sleep'} size={40} />}
            title={override.label}
            subtitle={joinDetails(formatDateRange(override), ...formatIntervals(override.intervals))}
            onPress={() => setDraft({ override, index })}
          />
        ))}
        {overrides.length < form.rulesByField.hoursOverrides.maxItems && (
          <ListRow
            icon="add"
            title={t('storeProfile.overrides.add')}
            subtitle={t('storeProfile.overrides.hint')}
            onPress={startNewOverride}
          />
        )}
      </RowGroup>
      {draft && (
        <OverrideSheet
          override={draft.override}
          onConfirm={confirmDraft}
          onRemove={draft.index === null ? undefined : removeDraft}
          onClose={() => setDraft(null)}
        />
      )}
    </>
  );
}
