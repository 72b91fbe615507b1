import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { Header } from '../../../components/ui/Header';
import { ScrollScreen } from '../../../components/ui/ScrollScreen';
import { SectionHeader } from '../../../components/ui/SectionHeader';
import { Text } from '../../../components/ui/Text';
import { showError } from '../../../services/api/errors';

const CREDITS = [
  { key: 'universities', addresses: ['github.com/Vaporjawn/universities'] },
  { key: 'domains', addresses: ['github.com/JetBrains/swot'] },
  { key: 'arabUniversities', addresses: [] },
  { key: 'cities', addresses: ['geonames.org', 'creativecommons.org/licenses/by/4.0'] },
  { key: 'map', addresses: ['naturalearthdata.com'] },
] as const;

export function DataCreditsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollScreen header={<Header title={t('profile.credits.title')} />}>
      <Text tone="muted">{t('profile.credits.introduction')}</Text>
      {CREDITS.map(({ key, addresses }) => (
        <Card key={key}>
          <SectionHeader title={t(`profile.credits.${key}.title`)} subtitle={t(`profile.credits.${key}.source`)} />
          {addresses.length > 0 && (
            <View className="-my-2.5 items-start">
              {addresses.map((address) => (
                <Button
                  key={address}
                  variant="link"
                  label={address}
                  onPress={() => openURL(`https://${address}`).catch(showError)}
                />
              ))}
            </View>
          )}
        </Card>
      ))}
    </ScrollScreen>
  );
}
