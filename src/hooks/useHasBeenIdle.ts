import { useEffect, useState } from 'react';

// React Native has these globals, but its types omit them.
declare function requestIdleCallback(
  callback: () => void,
  options: { timeout: number },
): number;
declare function cancelIdleCallback(handle: number): void;

const IDLE_TIMEOUT_MS = 1_000;

/** False from mounting until the JavaScript thread is first idle. */
export function useHasBeenIdle(): boolean {
  const [hasBeenIdle, setHasBeenIdle] = useState(false);
  useEffect(() => {
    const handle = requestIdleCallback(() => setHasBeenIdle(true), {
      timeout: IDLE_TIMEOUT_MS,
    });
    return () => cancelIdleCallback(handle);
  }, []);
  return hasBeenIdle;
}
