import { StyleSheet } from 'react-native';

import { MIN_TARGET_SIZE, spacing } from '../../constants/theme';
import { joinDetails } from '../../utils/text';
import Column from '../ui/Column';
import Icon from '../ui/Icon';
import Text from '../ui/Text';
import Touchable from './Touchable';

const ICONS = {
  radio: { checked: 'radio-button-on', unchecked: 'radio-button-off' },
  checkbox: { checked: 'checkbox', unchecked: 'square-outline' },
};

/**
 * A radio button or checkbox with its label, after an optional `leading` element. `detail`, such as a price, and
 * `children` go at the end.
 */
export default function OptionRow({
  role = 'radio',
  leading,
  label,
  description,
  detail,
  checked,
  disabled,
  onPress,
  style,
  children,
}) {
  return (
    <Touchable
      role={role}
      aria-label={joinDetails(label, description, detail)}
      aria-checked={checked}
      disabled={disabled}
      style={[styles.row, disabled && styles.disabled, style]}
      onPress={onPress}
    >
      <Icon
        name={ICONS[role][checked ? 'checked' : 'unchecked']}
        size={24}
        color={checked ? 'primary' : 'hint'}
      />
      {leading}
      <Column grow>
        <Text variant="bodyLarge">{label}</Text>
        {Boolean(description) && (
          <Text variant="caption" color="secondary">
            {description}
          </Text>
        )}
      </Column>
      {Boolean(detail) && <Text color="hint">{detail}</Text>}
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: MIN_TARGET_SIZE,
    paddingVertical: spacing.xs,
  },
  disabled: { opacity: 0.45 },
});
