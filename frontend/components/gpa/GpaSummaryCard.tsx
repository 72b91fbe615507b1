import type { ReactElement } from 'react';

export function GpaSummaryCard(): ReactElement | null {
  return null;
}
