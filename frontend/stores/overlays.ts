import type Ionicons from '@expo/vector-icons/Ionicons';
import { observable, opaqueObject } from '@legendapp/state';

export type Toast = {
  message: string;
  tone?: 'success' | 'error' | 'info';
  action?: { label: string; onPress: () => void };
};

export type MenuAction = {
  label: string;
  icon?: keyof typeof Ionicons.glyphMap;
  isDestructive?: boolean;
  isSelected?: boolean;
  onPress: () => void;
};

export type Menu = { title: string; subtitle?: string; actions: MenuAction[] };

export type Confirmation = { title: string; message: string; confirmLabel: string; isDestructive?: boolean };

export type PendingConfirmation = Confirmation & { resolve: (isConfirmed: boolean) => void };

export const toast$ = observable<Toast | undefined>();
export const menu$ = observable<Menu | undefined>();
export const confirmation$ = observable<PendingConfirmation | undefined>();
/** The IDs of the open sheets, the topmost last. */
export const openSheetIds$ = observable<string[]>([]);

export function showToast(toast: Toast): void {
  toast$.set(opaqueObject(toast));
}

/** Opens a sheet of actions or choices. */
export function showMenu(menu: Menu): void {
  menu$.set(opaqueObject(menu));
}

/** Asks a yes-or-no question, and resolves to false when the user dismisses it or another replaces it. */
export function askConfirmation(confirmation: Confirmation): Promise<boolean> {
  confirmation$.peek()?.resolve(false);
  return new Promise((resolve) => confirmation$.set(opaqueObject({ ...confirmation, resolve })));
}
