import { useSelector } from '@legendapp/state/react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { showMenu } from '../../stores/overlays';
import { setAppearance, setLanguage, settings$ } from '../../stores/settings';
import { SettingsRow } from '../ui/SettingsRow';

/** Each language is named in itself, so that it can be found from the other. */
const LANGUAGE_NAMES = { en: 'English', ar: 'العربية' };
const LANGUAGES = ['en', 'ar'] as const;

const APPEARANCE_ICONS = { dark: 'moon', light: 'sunny', system: 'phone-portrait' } as const;
const APPEARANCES = ['dark', 'light', 'system'] as const;

export function LanguageRow(): ReactElement {
  const { t } = useTranslation();
  const current = useSelector(settings$.language);
  const title = t('profile.language');
  const actions = LANGUAGES.map((language) => ({
    label: LANGUAGE_NAMES[language],
    isSelected: language === current,
    onPress: () => void setLanguage(language),
  }));
  return (
    <SettingsRow
      icon="language"
      label={title}
      value={LANGUAGE_NAMES[current]}
      onPress={() => showMenu({ title, actions })}
    />
  );
}

export function AppearanceRow(): ReactElement {
  const { t } = useTranslation();
  const current = useSelector(settings$.appearance);
  const title = t('profile.appearance');
  const actions = APPEARANCES.map((appearance) => ({
    label: t(`profile.appearances.${appearance}`),
    icon: APPEARANCE_ICONS[appearance],
    isSelected: appearance === current,
    onPress: () => void setAppearance(appearance),
  }));
  return (
    <SettingsRow
      icon={APPEARANCE_ICONS[current]}
      label={title}
      value={t(`profile.appearances.${current}`)}
      onPress={() => showMenu({ title, actions })}
    />
  );
}
