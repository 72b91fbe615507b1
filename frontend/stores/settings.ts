import { observable } from '@legendapp/state';
import { getLocales } from 'expo-localization';
import { i18n, type Language } from '../locales/i18n';
import { getDevice } from '../services/device';
import { readStored, writeStored } from '../services/storage';

export type Appearance = 'dark' | 'light' | 'system';
type Settings = { language: Language; appearance: Appearance };

const SETTINGS_KEY = 'settings:v1';

export const settings$ = observable<Settings>({ language: 'en', appearance: 'dark' });

export async function loadSettings(): Promise<void> {
  const stored = await readStored<Settings>(SETTINGS_KEY);
  if (stored) {
    settings$.set(stored);
    await i18n.changeLanguage(stored.language);
  } else {
    await setLanguage(getLocales()[0]?.languageCode === 'ar' ? 'ar' : 'en');
  }
}

export async function setLanguage(language: Language): Promise<void> {
  settings$.language.set(language);
  await i18n.changeLanguage(language);
  await writeStored(SETTINGS_KEY, settings$.peek());
  await getDevice().applyLayoutDirection(language === 'ar');
}

export async function setAppearance(appearance: Appearance): Promise<void> {
  settings$.appearance.set(appearance);
  await writeStored(SETTINGS_KEY, settings$.peek());
}
