import NativeDateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';

// The library's component would reset the open dialog to `value` whenever a parent re-renders.
function AndroidDialog({ mode, value, onConfirm, onCancel }) {
  const [initialValue] = useState(value);
  const confirmDate = useEffectEvent(onConfirm);
  const cancelPicking = useEffectEvent(onCancel);

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode,
      value: initialValue,
      onValueChange: (_event, date) => confirmDate(date),
      onDismiss: () => cancelPicking(),
    });
    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode, initialValue]);

  return null;
}

function IosWheel({ mode, value, language, isDark, onConfirm, renderSheet }) {
  const [selection, setSelection] = useState(value);
  return renderSheet(
    <NativeDateTimePicker
      mode={mode}
      display="spinner"
      value={selection}
      locale={language}
      themeVariant={isDark ? 'dark' : 'light'}
      style={styles.wheel}
      onValueChange={(_event, date) => setSelection(date)}
    />,
    () => onConfirm(selection),
  );
}

/**
 * Asks for a date or a time while mounted. Android shows its own dialog; the iOS wheel is inline, so it is
 * placed in the container that `renderSheet(picker, confirmSelection)` returns.
 */
export default Platform.OS === 'android' ? AndroidDialog : IosWheel;

const styles = StyleSheet.create({ wheel: { alignSelf: 'center' } });
