import type { ReactElement } from 'react';

export function GpaSettingsRow(): ReactElement | null {
  return null;
}
