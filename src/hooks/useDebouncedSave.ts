import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useDebouncedCallback } from 'use-debounce';

const MAX_WAIT_MS = 5_000;

/** Debounces `save`. A pending call runs at once when the app leaves the foreground or the component unmounts. */
export function useDebouncedSave(save: () => unknown, delayMs: number) {
  const scheduleSave = useDebouncedCallback(save, delayMs, {
    maxWait: MAX_WAIT_MS,
  });
  useEffect(() => {
    const subscription = AppState.addEventListener(
      'change',
      scheduleSave.flush,
    );
    return () => {
      subscription.remove();
      scheduleSave.flush();
    };
  }, [scheduleSave]);
  return scheduleSave;
}
