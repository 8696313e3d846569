import { useState } from 'react';
import { TextInput } from 'react-native';

import { CONTROL_HEIGHT, MAX_FONT_SCALE, spacing, typography } from '../../constants/theme';
import { createStylesHook, useTheme } from '../../context/ThemeContext';
import Icon from '../ui/Icon';
import Text from '../ui/Text';
import FieldFrame from './FieldFrame';

/**
 * A labelled text input. `suffix` is a unit such as a currency; `leading` and `children` are elements inside the
 * frame. `direction` overrides the writing direction: 'ltr' for codes and phone numbers, 'rtl' for Arabic names.
 */
export default function TextField({
  label,
  hideLabel,
  hint,
  error,
  icon,
  leading,
  suffix,
  direction,
  showCount = false,
  style,
  inputStyle,
  onBlur,
  onFocus,
  children,
  ...inputProps
}) {
  const styles = useStyles();
  const theme = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const layoutDirection = direction ?? theme.direction;
  // Left unset, the direction follows the typed text, so a Latin address keeps its house number first in Arabic.
  const writingDirection = inputProps.value ? direction : layoutDirection;

  return (
    <FieldFrame
      label={hideLabel ? null : label}
      hint={hint}
      error={error}
      isFocused={isFocused}
      style={style}
    >
      {icon ? <Icon name={icon} color="hint" /> : leading}
      <TextInput
        aria-label={label}
        placeholderTextColor={theme.colors.hint}
        cursorColor={theme.colors.primary}
        keyboardAppearance={theme.isDark ? 'dark' : 'light'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        // iOS scrolls a multiline input clear of the keyboard only if the input itself cannot scroll.
        scrollEnabled={!inputProps.multiline}
        // TextInput takes a physical side.
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          { writingDirection, textAlign: layoutDirection === 'rtl' ? 'right' : 'left' },
          inputStyle,
        ]}
        onFocus={() => {
          setIsFocused(true);
          onFocus?.();
        }}
        onBlur={() => {
          setIsFocused(false);
          onBlur?.();
        }}
        {...inputProps}
      />
      {Boolean(suffix) && <Text color="hint">{suffix}</Text>}
      {showCount && (
        <Text variant="caption" color="hint" style={inputProps.multiline && styles.multilineCount}>
          {`${inputProps.value.length}/${inputProps.maxLength}`}
        </Text>
      )}
      {children}
    </FieldFrame>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: CONTROL_HEIGHT - 2,
    padding: 0,
    color: colors.text,
    fontFamily: typography.bodyLarge.fontFamily,
    fontSize: typography.bodyLarge.fontSize,
    // FieldFrame draws the focus indicator.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 96, lineHeight: 24, paddingVertical: spacing.md, verticalAlign: 'top' },
  multilineCount: { alignSelf: 'flex-end', marginBottom: spacing.sm },
}));
