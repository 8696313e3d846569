import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Platform } from 'react-native';

/**
 * Asks for a date or a time while mounted. Android shows its own dialog; the iOS wheel is inline, so it is
 * placed in the container that `renderSheet(picker, confirmSelection)` returns.
 */
export default function DateTimePicker({ mode, value, language, isDark, onConfirm, onCancel, renderSheet }) {
  const [selection, setSelection] = useState(value);

  if (Platform.OS === 'android') {
    return (
      <NativeDateTimePicker
        mode={mode}
        value={selection}
        onValueChange={(_event, date) => onConfirm(date)}
        onDismiss={onCancel}
      />
    );
  }
  return renderSheet(
    <NativeDateTimePicker
      mode={mode}
      display="spinner"
      value={selection}
      locale={language}
      themeVariant={isDark ? 'dark' : 'light'}
      onValueChange={(_event, date) => setSelection(date)}
    />,
    () => onConfirm(selection),
  );
}
