import type { ReactElement } from 'react';

export function UniversityMap(_: { lat: number; lng: number; label: string }): ReactElement | null {
  return null;
}
