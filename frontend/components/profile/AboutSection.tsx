import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SettingsRow } from '../ui/SettingsRow';
import { SettingsSection } from './SettingsSection';

export function AboutSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <SettingsSection title={t('profile.sections.about')}>
      <SettingsRow icon="rocket" tone="muted" label={t('profile.comingSoon')} />
      <SettingsRow icon="document-text" label={t('account.terms')} onPress={() => navigation.navigate('Terms')} />
      <SettingsRow icon="lock-closed" label={t('account.privacy')} onPress={() => navigation.navigate('Privacy')} />
      <SettingsRow icon="mail" label={t('profile.contact.title')} onPress={() => navigation.navigate('Contact')} />
      <SettingsRow
        icon="library"
        label={t('profile.credits.title')}
        onPress={() => navigation.navigate('DataCredits')}
      />
    </SettingsSection>
  );
}
