const NUMERIC_PATTERNS = { integer: /^-?\d+$/, number: /^-?\d*\.?\d+$/, decimal: /^\d*\.?\d+$/ };

export function isNumericRule(rule) {
  return rule.type in NUMERIC_PATTERNS;
}

/**
 * Checks typed `text` against an input rule generated from the OpenAPI file.
 * Returns the translation key and values of the first violation, or null.
 */
export function findViolation(rule, text) {
  const value = text.trim();
  if (value === '') return rule.required ? { key: 'required' } : null;
  if (!isNumericRule(rule)) {
    if (value.length < rule.minLength) return { key: 'minLength', limit: rule.minLength };
    if (value.length > rule.maxLength) return { key: 'maxLength', limit: rule.maxLength };
    return rule.pattern && !new RegExp(rule.pattern).test(value) ? { key: 'invalid' } : null;
  }
  if (!NUMERIC_PATTERNS[rule.type].test(value))
    return { key: rule.type === 'integer' ? 'integer' : 'number' };
  if (Number(value) < rule.minimum) return { key: 'minimum', limit: rule.minimum };
  if (Number(value) <= rule.exclusiveMinimum)
    return { key: 'exclusiveMinimum', limit: rule.exclusiveMinimum };
  if (Number(value) > rule.maximum) return { key: 'maximum', limit: rule.maximum };
  if (value.split('.')[1]?.length > rule.fractionDigits)
    return { key: 'fractionDigits', limit: rule.fractionDigits };
  return null;
}

/** Converts the typed text of numeric fields to what the API takes: a number, a decimal string or null. */
export function parseFormValues(rulesByField, values) {
  const entries = Object.entries(values).map(([fieldName, value]) => {
    const rule = rulesByField[fieldName];
    if (typeof value !== 'string' || !rule || !isNumericRule(rule)) return [fieldName, value];
    if (value.trim() === '') return [fieldName, null];
    return [fieldName, rule.type === 'decimal' ? value.trim() : Number(value)];
  });
  return Object.fromEntries(entries);
}

export function getCurrencyDigits(currency) {
  return new Intl.NumberFormat('en', { style: 'currency', currency }).resolvedOptions().maximumFractionDigits;
}
