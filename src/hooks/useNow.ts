import { useEffect, useState } from 'react';
import { MINUTE_MS } from '../../domain/common/calendar';

/** The current instant, updated each minute, so that a screen left open overnight stays right. */
export function useNow(): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), MINUTE_MS);
    return () => clearInterval(timer);
  }, []);
  return now;
}
