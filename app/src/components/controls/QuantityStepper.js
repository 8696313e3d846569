import { selectionAsync } from 'expo-haptics';
import { useTranslation } from 'react-i18next';

import { CONTROL_HEIGHT, radius, spacing } from '../../constants/theme';
import { createStylesHook } from '../../context/ThemeContext';
import { MAX_QUANTITY } from '../../utils/cart';
import Icon from '../ui/Icon';
import Row from '../ui/Row';
import Text from '../ui/Text';
import Touchable from './Touchable';

/** `name` is what is counted, for screen readers. `compact` is the filled pill used in lists. */
export default function QuantityStepper({
  name,
  value,
  onChange,
  min = 0,
  max = MAX_QUANTITY,
  compact = false,
  style,
}) {
  const { t } = useTranslation();
  const styles = useStyles();

  function renderStepButton(step, icon, label) {
    const isDisabled = value + step < min || value + step > max;
    return (
      <Touchable
        aria-label={label}
        disabled={isDisabled}
        hitSlop={spacing.sm}
        style={[compact ? styles.compactButton : styles.button, isDisabled && styles.disabled]}
        onPress={() => {
          selectionAsync();
          onChange(value + step);
        }}
      >
        <Icon name={icon} size={compact ? 18 : 22} color={compact ? 'onFill' : 'primary'} />
      </Touchable>
    );
  }

  return (
    <Row gap={null} justify="space-between" style={[compact ? styles.compactStepper : styles.stepper, style]}>
      {renderStepButton(-1, 'remove', t('common.decrease', { name }))}
      <Text
        aria-live="polite"
        variant={compact ? 'label' : 'subtitle'}
        color={compact ? 'onFill' : 'text'}
        align="center"
        style={styles.value}
      >
        {value}
      </Text>
      {renderStepButton(1, 'add', t('common.increase', { name }))}
    </Row>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  stepper: { borderRadius: radius.control, backgroundColor: colors.muted },
  compactStepper: { borderRadius: radius.full, backgroundColor: colors.primaryFill },
  button: { width: 44, height: CONTROL_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  compactButton: { width: 34, height: 32, alignItems: 'center', justifyContent: 'center' },
  value: { minWidth: 22 },
  disabled: { opacity: 0.35 },
}));
