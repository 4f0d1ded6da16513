import { useState } from 'react';
import { useDebouncedText } from '../../components/ui/useDebouncedText';

/** The state of a SearchField. `searchText` follows it after a pause in typing. */
export function useSearchText() {
  const [typedText, setTypedText] = useState('');
  const searchText = useDebouncedText(typedText);
  return {
    searchText,
    fieldProps: { value: typedText, onChangeText: setTypedText },
  };
}
