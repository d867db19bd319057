import { useState } from 'react';

/** Returns the latest `value` that was present, so that a pending or failed reload removes nothing on screen. */
export function useRetainedValue<Value>(value: Value | null | undefined): Value | undefined {
  const [retainedValue, setRetainedValue] = useState(value ?? undefined);
  if (value && value !== retainedValue) setRetainedValue(value);
  return value ?? retainedValue;
}
