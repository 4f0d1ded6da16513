import { useMemo } from 'react';

/** Returns a copy of a JSON value, whose identity changes only when its content does. */
export function useStableValue<Value extends object | null>(
  value: Value,
): Value {
  const json = JSON.stringify(value);
  return useMemo(() => JSON.parse(json), [json]);
}
