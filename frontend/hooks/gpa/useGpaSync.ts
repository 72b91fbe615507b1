import { useLayoutEffect } from 'react';
import { startGpaSync } from '../../services/gpa/startGpaSync';

export function useGpaSync(): void {
  // A layout effect runs before the screens subscribe to the record.
  useLayoutEffect(() => startGpaSync(), []);
}
