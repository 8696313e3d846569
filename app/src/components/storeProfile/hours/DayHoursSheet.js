import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useHoursFormat } from '../../../hooks/store/useHoursFormat';
import { getDayIntervals, replaceDayIntervals, WEEKDAYS } from '../../../utils/storeProfile/hours';
import Button from '../../controls/Button';
import OptionRow from '../../controls/OptionRow';
import Sheet from '../../overlays/Sheet';
import IntervalsEditor from './IntervalsEditor';

/** Edits `day` of the weekly `hours`, and passes the new weekly hours to `onChange`. */
export default function DayHoursSheet({ hours, day, onChange, onClose }) {
  const { t } = useTranslation();
  const { formatWeekday } = useHoursFormat();
  const [editedIntervals, setEditedIntervals] = useState(null);
  const [appliesToAllDays, setAppliesToAllDays] = useState(false);
  const intervals = editedIntervals ?? getDayIntervals(hours, day);

  function confirmIntervals() {
    onChange(replaceDayIntervals(hours, appliesToAllDays ? WEEKDAYS : [day], intervals));
    onClose();
  }

  return (
    <Sheet
      title={formatWeekday(day)}
      footer={<Button label={t('storeProfile.hours.confirm')} onPress={confirmIntervals} />}
      hasUnsavedChanges={editedIntervals !== null}
      onClose={onClose}
    >
      <IntervalsEditor intervals={intervals} onChange={setEditedIntervals} />
      <OptionRow
        role="checkbox"
        label={t('storeProfile.hours.applyToAllDays')}
        checked={appliesToAllDays}
        onPress={() => setAppliesToAllDays(!appliesToAllDays)}
      />
    </Sheet>
  );
}
