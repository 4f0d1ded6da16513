import { useDebounce } from 'use-debounce';

const SEARCH_DEBOUNCE_MS = 250;

/** `text`, trimmed, once typing has paused. */
export function useDebouncedText(text: string): string {
  const [debouncedText] = useDebounce(text.trim(), SEARCH_DEBOUNCE_MS);
  return debouncedText;
}
