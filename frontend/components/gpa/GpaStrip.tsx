import type { ReactElement } from 'react';

export function GpaStrip(): ReactElement | null {
  return null;
}
