import { useEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { timing } from '../theme/motion';

/** More new rows than this are a page or another query's results, not an insertion. */
const MAX_INSERTED_COUNT = 3;
const NO_KEYS: string[] = [];

function findInsertedKeys(previousKeys: string[], keys: string[]): string[] {
  const knownKeys = new Set(previousKeys);
  const newKeys = keys.filter((key) => !knownKeys.has(key));
  const isInsertion = keys.length > previousKeys.length && newKeys.length <= MAX_INSERTED_COUNT;
  return isInsertion ? newKeys : NO_KEYS;
}

/** Returns the keys that have just joined a list, for as long as they animate, and none under reduced motion. */
export function useInsertedKeys(keys: string[]): string[] {
  const isMotionReduced = useReducedMotion();
  const [previousKeys, setPreviousKeys] = useState(keys);
  const [insertedKeys, setInsertedKeys] = useState(NO_KEYS);

  if (keys.length !== previousKeys.length || keys.some((key, index) => key !== previousKeys[index])) {
    setPreviousKeys(keys);
    setInsertedKeys(findInsertedKeys(previousKeys, keys));
  }

  useEffect(() => {
    if (insertedKeys === NO_KEYS) return undefined;
    const timer = setTimeout(() => setInsertedKeys(NO_KEYS), timing.duration);
    return () => clearTimeout(timer);
  }, [insertedKeys]);

  return isMotionReduced ? NO_KEYS : insertedKeys;
}
