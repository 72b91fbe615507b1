import type { ReactElement } from 'react';

export function NotificationsSettingsRow(): ReactElement | null {
  return null;
}
