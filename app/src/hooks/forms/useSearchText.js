import { useState } from 'react';
import { useDebounce } from 'use-debounce';

const DEBOUNCE_MS = 250;

/** The state of a search field. `q` is its trimmed text, debounced except when the field is cleared. */
export function useSearchText() {
  const [text, setText] = useState('');
  const trimmedText = text.trim();
  const [debouncedText] = useDebounce(trimmedText, DEBOUNCE_MS);
  return { text, setText, q: trimmedText === '' ? '' : debouncedText };
}
