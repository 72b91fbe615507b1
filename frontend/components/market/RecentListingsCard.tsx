import type { ReactElement } from 'react';

export function RecentListingsCard(): ReactElement | null {
  return null;
}
