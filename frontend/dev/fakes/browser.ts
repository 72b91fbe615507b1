import { setStringAsync } from 'expo-clipboard';
import type { Sharer, TokenStorage } from '../../services/device';
import { showToast } from '../../stores/overlays';

const TOKEN_KEY = 'dev-session-token';

export const browserTokenStorage: TokenStorage = {
  read: async () => localStorage.getItem(TOKEN_KEY),
  write: async (token) => localStorage.setItem(TOKEN_KEY, token),
  remove: async () => localStorage.removeItem(TOKEN_KEY),
};

/** A browser has no share sheet: text goes to the clipboard, and a file is downloaded. */
export const browserSharer: Sharer = {
  async shareText(text) {
    await setStringAsync(text);
    showToast({ message: `Copied: ${text}` });
  },
  async shareJsonFile(fileName, content) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([content], { type: 'application/json' }));
    link.download = fileName;
    link.click();
  },
};

/** In Chromium, NetInfo listens only to `navigator.connection`, which does not report every change of `onLine`. */
export function forwardOnlineEvents(): void {
  const { connection } = navigator as { connection?: EventTarget };
  for (const eventName of ['online', 'offline']) {
    window.addEventListener(eventName, () => connection?.dispatchEvent(new Event('change')));
  }
}
