import { useState } from 'react';
import { useDebounce } from 'use-debounce';

const SEARCH_DEBOUNCE_MS = 200;

/** The state of a SearchField. `searchText` follows it after a pause in typing. */
export function useSearchText() {
  const [typedText, setTypedText] = useState('');
  const [searchText] = useDebounce(typedText.trim(), SEARCH_DEBOUNCE_MS);
  return {
    searchText,
    fieldProps: { value: typedText, onChangeText: setTypedText },
  };
}
