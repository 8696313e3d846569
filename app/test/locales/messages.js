import ar from '../../src/locales/ar';
import en from '../../src/locales/en';

const PLURAL_SUFFIX_PATTERN = /_(zero|one|two|few|many|other)$/;

function flattenMessages(node, path = []) {
  if (typeof node === 'string') return [[path.join('.'), node]];
  return Object.entries(node).flatMap(([name, child]) => flattenMessages(child, [...path, name]));
}

export const NAMESPACES = Object.keys(en);

/** The texts of each language by full key, including any plural suffix. */
export const MESSAGES = {
  en: Object.fromEntries(flattenMessages(en)),
  ar: Object.fromEntries(flattenMessages(ar)),
};

/** Returns the keys of `language` as code passes them to `t`, without plural suffixes. */
export function listKeys(language) {
  return [...new Set(Object.keys(MESSAGES[language]).map((key) => key.replace(PLURAL_SUFFIX_PATTERN, '')))];
}
