const ARABIC_INDIC_ZERO = 0x0660;
const PERSIAN_ZERO = 0x06f0;

/** Replaces Arabic-Indic and Persian digits and the Arabic decimal separator with ASCII. */
export function normalizeDigits(text) {
  return text
    .replace(/[٠-٩]/g, (digit) => digit.charCodeAt(0) - ARABIC_INDIC_ZERO)
    .replace(/[۰-۹]/g, (digit) => digit.charCodeAt(0) - PERSIAN_ZERO)
    .replace(/٫/g, '.');
}

/** Keeps a phone number, code or e-mail address left to right inside Arabic text. */
export function isolateLeftToRight(text) {
  return `\u2066${text}\u2069`;
}

/** Keeps the word order of typed text whose script may differ from the app's language. */
export function isolateText(text) {
  return `\u2068${text}\u2069`;
}

/** Returns `${fieldName}En` or `${fieldName}Ar` of `entity`, or the other one if that is empty. */
export function selectTranslation(entity, language, fieldName = 'name') {
  const english = entity[`${fieldName}En`];
  const arabic = entity[`${fieldName}Ar`];
  return (language === 'ar' ? arabic || english : english || arabic) ?? '';
}

/** Joins the non-empty `parts` with a middle dot. */
export function joinDetails(...parts) {
  return parts.filter(Boolean).join(' · ');
}
