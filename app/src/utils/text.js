const ARABIC_INDIC_ZERO = 0x0660;
const PERSIAN_ZERO = 0x06f0;
const COMBINING_MARK_PATTERN = /[\u0300-\u036f\u064b-\u0655]/g;
const DETAIL_SEPARATOR = ' · ';
const LATIN_LETTER_PATTERN = /[a-z]/i;
const ARABIC_LETTER_PATTERN = /[ء-ي]/;
const NEUTRAL_EDGE_PATTERN = /^[^a-zء-ي]|[^a-zء-ي]$/i;

/** Replaces Arabic-Indic and Persian digits and the Arabic decimal separator with ASCII. */
export function normalizeDigits(text) {
  return text
    .replace(/[٠-٩]/g, (digit) => digit.charCodeAt(0) - ARABIC_INDIC_ZERO)
    .replace(/[۰-۹]/g, (digit) => digit.charCodeAt(0) - PERSIAN_ZERO)
    .replace(/٫/g, '.');
}

/** Lowercases `text` and removes the Arabic diacritics and letter variants that people omit when searching. */
export function normalizeSearchText(text) {
  // Decomposition separates a hamza or madda from its letter as a combining mark.
  return normalizeDigits(text)
    .trim()
    .toLowerCase()
    .normalize('NFD')
    .replace(COMBINING_MARK_PATTERN, '')
    .replaceAll('ة', 'ه')
    .replaceAll('ى', 'ي');
}

/** Keeps a phone number, code or e-mail address left to right inside Arabic text. */
export function isolateLeftToRight(text) {
  return `\u2066${text}\u2069`;
}

/** Keeps the word order of typed text whose script may differ from the app's language. */
export function isolateText(text) {
  return `\u2068${text}\u2069`;
}

function needsIsolation(text, isRtl) {
  const [hasLatin, hasArabic] = [LATIN_LETTER_PATTERN.test(text), ARABIC_LETTER_PATTERN.test(text)];
  const isForeign = isRtl ? hasLatin && !hasArabic : hasArabic && !hasLatin;
  return isForeign && NEUTRAL_EDGE_PATTERN.test(text);
}

/**
 * Gives `text`, or else each of its joinDetails parts, its own direction if it is wholly in the other language's
 * script, such as an English review on an Arabic screen. Otherwise a leading number or a final period would be
 * drawn at the opposite end.
 */
export function isolateForeignText(text, isRtl) {
  if (needsIsolation(text, isRtl)) return isolateText(text);
  if (!text.includes(DETAIL_SEPARATOR)) return text;
  return text
    .split(DETAIL_SEPARATOR)
    .map((part) => isolateForeignText(part, isRtl))
    .join(DETAIL_SEPARATOR);
}

/** Returns `${fieldName}En` or `${fieldName}Ar` of `entity`, or the other one if that is empty. */
export function selectTranslation(entity, language, fieldName = 'name') {
  const english = entity[`${fieldName}En`];
  const arabic = entity[`${fieldName}Ar`];
  return (language === 'ar' ? arabic || english : english || arabic) ?? '';
}

/** Joins the non-empty `parts` with a middle dot. */
export function joinDetails(...parts) {
  return parts.filter(Boolean).join(DETAIL_SEPARATOR);
}
