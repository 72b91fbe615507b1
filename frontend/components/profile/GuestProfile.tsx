import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { openSignIn } from '../../services/account/access';
import { GpaScaleSettingsRow } from '../gpa/GpaScaleSettingsRow';
import { GpaSettingsRow } from '../gpa/GpaSettingsRow';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { TabHeader } from '../ui/Header';
import { Illustration } from '../ui/Illustration';
import { ScrollScreen } from '../ui/ScrollScreen';
import { Text } from '../ui/Text';
import { AboutSection } from './AboutSection';
import { AppearanceRow, LanguageRow } from './DeviceSettingsRows';
import { SettingsSection } from './SettingsSection';

export function GuestProfile(): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollScreen header={<TabHeader title={t('common.tabs.profile')} />}>
      <Card isAccent>
        <Illustration icon="person" size={52} />
        <View>
          <Text variant="heading" role="heading" align="center">
            {t('profile.guest.title')}
          </Text>
          <Text tone="muted" align="center">
            {t('profile.guest.message')}
          </Text>
        </View>
        <Button label={t('common.signIn')} onPress={() => openSignIn()} />
      </Card>
      <SettingsSection title={t('profile.sections.device')}>
        <GpaSettingsRow />
        <GpaScaleSettingsRow />
        <LanguageRow />
        <AppearanceRow />
      </SettingsSection>
      <AboutSection />
    </ScrollScreen>
  );
}
