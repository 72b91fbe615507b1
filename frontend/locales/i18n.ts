// Hermes has no Intl.PluralRules; without it i18next would use two of Arabic's six plural forms.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import * as ar from './ar';
import * as en from './en';

export type Language = 'en' | 'ar';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const translations = { en: { ...en }, ar: { ...ar } };

export const i18n = createInstance();

void i18n.init({
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  resources: { en: { translation: translations.en }, ar: { translation: translations.ar } },
  interpolation: { escapeValue: false, skipOnVariables: true },
});

export function getLanguage(): Language {
  return i18n.language === 'ar' ? 'ar' : 'en';
}
