import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../ui/Button';
import { Header } from '../ui/Header';
import type { IconName } from '../ui/Icon';
import { Notice } from '../ui/Notice';
import { ScrollScreen } from '../ui/ScrollScreen';
import { SectionHeader } from '../ui/SectionHeader';
import { Text } from '../ui/Text';

type LegalDocumentProps = {
  title: string;
  icon: IconName;
  /** A body has one paragraph per line. */
  content: { summary: string; sections: Record<string, { title: string; body: string }> };
};

export function LegalDocument({ title, icon, content }: LegalDocumentProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ScrollScreen header={<Header title={title} />}>
      <Notice icon={icon} title={t('profile.inShort')} message={content.summary} />
      {Object.values(content.sections).map((section) => (
        <View key={section.title} className="gap-2 pt-2">
          <SectionHeader title={section.title} />
          {section.body.split('\n').map((paragraph) => (
            <Text key={paragraph} selectable tone="muted">
              {paragraph}
            </Text>
          ))}
        </View>
      ))}
      <Button
        variant="secondary"
        icon="mail"
        label={t('profile.contact.title')}
        onPress={() => navigation.navigate('Contact')}
      />
    </ScrollScreen>
  );
}
