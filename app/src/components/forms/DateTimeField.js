import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '../../context/ServicesContext';
import { useTheme } from '../../context/ThemeContext';
import { useFormat } from '../../hooks/core/useFormat';
import Button from '../controls/Button';
import Sheet from '../overlays/Sheet';
import PickerField from './PickerField';

const VALUE_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };
const ICONS = { date: 'calendar-outline', time: 'time-outline' };

/** Picks a wall-clock value: YYYY-MM-DD if `mode` is 'date', HH:MM if it is 'time'. */
export default function DateTimeField({ mode, label, value, onChange, ...fieldProps }) {
  const { t, i18n } = useTranslation();
  const { isDark } = useTheme();
  const { DateTimePicker } = useAdapters();
  const { formatLocalDate, formatLocalTime } = useFormat();
  const [isOpen, setIsOpen] = useState(false);
  const closePicker = () => setIsOpen(false);
  const formatValue = () =>
    mode === 'date'
      ? formatLocalDate(value, { day: 'numeric', month: 'short', year: 'numeric' })
      : formatLocalTime(value);

  function confirmDate(date) {
    closePicker();
    onChange(format(date, VALUE_FORMATS[mode]));
  }

  return (
    <>
      <PickerField
        label={label}
        valueText={value && formatValue()}
        placeholder={t('common.choose')}
        icon={ICONS[mode]}
        onPress={() => setIsOpen(true)}
        {...fieldProps}
      />
      {isOpen && (
        <DateTimePicker
          mode={mode}
          value={value ? parseISO(mode === 'date' ? value : `2000-01-01T${value}`) : new Date()}
          language={i18n.language}
          isDark={isDark}
          onConfirm={confirmDate}
          onCancel={closePicker}
          renderSheet={(picker, confirmSelection) => (
            <Sheet
              title={label}
              footer={<Button label={t('common.done')} onPress={confirmSelection} />}
              onClose={closePicker}
            >
              {picker}
            </Sheet>
          )}
        />
      )}
    </>
  );
}
