import debounce from 'lodash.debounce';
import { useEffect, useMemo, useState } from 'react';

const TYPING_PAUSE_MS = 250;

/** Returns value once it has stopped changing, so that a search does not run on each keystroke. */
export function useDebouncedValue<Value>(value: Value): Value {
  const [debouncedValue, setDebouncedValue] = useState(value);
  const scheduleUpdate = useMemo(() => debounce(setDebouncedValue, TYPING_PAUSE_MS), []);
  useEffect(() => {
    scheduleUpdate(value);
    return scheduleUpdate.cancel;
  }, [scheduleUpdate, value]);
  return debouncedValue;
}
