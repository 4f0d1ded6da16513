import { useMemo, useRef } from 'react';
import { v4 as createUuid } from 'uuid';

/** Gives a retry of the same input the same command id, so the server applies it once. */
export function useCommandId() {
  const lastCommandRef = useRef<{ inputJson: string; id: string } | null>(null);
  return useMemo(
    () => ({
      getCommandId(input: unknown): string {
        const inputJson = JSON.stringify(input ?? null);
        if (lastCommandRef.current?.inputJson !== inputJson) {
          lastCommandRef.current = { inputJson, id: createUuid() };
        }
        return lastCommandRef.current.id;
      },
      /** Call it after a success, so that the same input makes a new command. */
      resetCommandId(): void {
        lastCommandRef.current = null;
      },
    }),
    [],
  );
}
