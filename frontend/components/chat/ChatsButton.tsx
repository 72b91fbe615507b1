import type { ReactElement } from 'react';

export function ChatsButton(): ReactElement | null {
  return null;
}
