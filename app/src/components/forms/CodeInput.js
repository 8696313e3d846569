import { StyleSheet, TextInput, View } from 'react-native';

import { radius, spacing } from '../../constants/theme';
import { createStylesHook, useTheme } from '../../context/ThemeContext';
import { normalizeDigits } from '../../utils/text';
import Text from '../ui/Text';

/** One box per digit. A single input covers them, so that paste, autofill and screen readers see one field. */
export default function CodeInput({
  label,
  length,
  value,
  isInvalid,
  autoComplete = 'one-time-code',
  onChange,
}) {
  const styles = useStyles();
  const { isDark } = useTheme();

  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {Array.from({ length }, (_, index) => (
          <View
            key={index}
            style={[styles.box, index === value.length && styles.current, isInvalid && styles.invalid]}
          >
            <Text variant="headline" maxFontSizeMultiplier={1.3}>
              {value[index]}
            </Text>
          </View>
        ))}
      </View>
      <TextInput
        autoFocus
        caretHidden
        aria-label={label}
        value={value}
        inputMode="numeric"
        autoComplete={autoComplete}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        style={[StyleSheet.absoluteFill, styles.input]}
        onChangeText={(text) => onChange(normalizeDigits(text).replace(/\D/g, '').slice(0, length))}
      />
    </View>
  );
}

const useStyles = createStylesHook(({ colors, isRtl }) => ({
  // A code reads left to right in Arabic too.
  boxes: { flexDirection: isRtl ? 'row-reverse' : 'row', gap: spacing.sm },
  box: {
    flex: 1,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
  current: { borderWidth: 2, borderColor: colors.primary },
  invalid: { borderColor: colors.error },
  // iOS delivers no touches to a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, color: 'transparent' },
}));
