import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/core/useFormat';
import { normalizeDigits } from '../../utils/text';
import { findViolation, getCurrencyDigits, isNumericRule } from '../../utils/validation';
import TextField from './TextField';

const INPUT_MODES = { integer: 'numeric', number: 'decimal', decimal: 'decimal' };

/**
 * A TextField for the field `name` of a useApiForm `form`. Its limits and keypad come from the OpenAPI file.
 * `rule` adds to that rule or supplies it for a nested field. `currency` makes it an amount.
 */
export default function FormField({ form, name, rule: extraRule, currency, ...textFieldProps }) {
  const { t } = useTranslation();
  const { getCurrencySymbol } = useFormat();
  const rule = {
    ...form.rulesByField[name],
    ...extraRule,
    fractionDigits: currency ? getCurrencyDigits(currency) : undefined,
  };

  function validateText(value) {
    const violation = findViolation(rule, String(value ?? ''));
    return violation ? t(`common.validation.${violation.key}`, { limit: violation.limit }) : true;
  }

  const {
    field: { ref: inputRef, value, onChange, onBlur },
    fieldState,
  } = useController({ control: form.control, name, rules: { validate: validateText } });

  return (
    <TextField
      ref={inputRef}
      value={String(value ?? '')}
      error={fieldState.error?.message}
      maxLength={rule.maxLength}
      inputMode={INPUT_MODES[rule.type]}
      suffix={currency && getCurrencySymbol(currency)}
      onChangeText={(text) => onChange(isNumericRule(rule) ? normalizeDigits(text) : text)}
      onBlur={onBlur}
      {...textFieldProps}
    />
  );
}
