import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

/** Calls `refetch`, which must be stable, each time the user returns to the screen. */
export function useRefetchOnFocus(refetch: () => unknown): void {
  const wasFocusedBefore = useRef(false);
  useFocusEffect(
    useCallback(() => {
      if (wasFocusedBefore.current) {
        refetch();
      }
      wasFocusedBefore.current = true;
    }, [refetch]),
  );
}
