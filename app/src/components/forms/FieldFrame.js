import { View } from 'react-native';

import { CONTROL_HEIGHT, radius, spacing } from '../../constants/theme';
import { createStylesHook } from '../../context/ThemeContext';
import Touchable from '../controls/Touchable';
import Column from '../ui/Column';
import Text from '../ui/Text';
import FieldError from './FieldError';

/** The label, border, hint and error that every field shares. With `onPress` the box is a button. */
export default function FieldFrame({ label, hint, error, isFocused, style, ...boxProps }) {
  const styles = useStyles();
  const Box = boxProps.onPress ? Touchable : View;
  return (
    <Column gap="xs" style={style}>
      {Boolean(label) && (
        <Text weight="medium" color="secondary">
          {label}
        </Text>
      )}
      <Box
        style={[styles.box, isFocused && styles.focused, Boolean(error) && styles.invalid]}
        {...boxProps}
      />
      <FieldError message={error} />
      {Boolean(hint) && !error && (
        <Text variant="caption" color="hint">
          {hint}
        </Text>
      )}
    </Column>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.error },
}));
