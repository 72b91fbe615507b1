import type { ReactElement } from 'react';

export function GpaScaleSettingsRow(): ReactElement | null {
  return null;
}
