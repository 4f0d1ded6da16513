import { useState } from 'react';

/** The latest `value` that was present. It keeps a form, and its input, mounted after its source fails. */
export function useRetainedValue<Value>(
  value: Value | null | undefined,
): Value | null {
  const [retainedValue, setRetainedValue] = useState(value ?? null);
  if (value && value !== retainedValue) {
    setRetainedValue(value);
  }
  return value ?? retainedValue;
}
