import { useEffect, useState } from 'react';

const SEARCH_DEBOUNCE_MS = 250;

/** `text`, trimmed, once typing has paused. */
export function useDebouncedText(text: string): string {
  const [debouncedText, setDebouncedText] = useState(text);
  useEffect(() => {
    const timer = setTimeout(
      () => setDebouncedText(text.trim()),
      SEARCH_DEBOUNCE_MS,
    );
    return () => clearTimeout(timer);
  }, [text]);
  return debouncedText;
}
