import { setStringAsync } from 'expo-clipboard';
import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountIntro } from '../../../components/account/AccountIntro';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { Header } from '../../../components/ui/Header';
import { Notice } from '../../../components/ui/Notice';
import { QueryFallback } from '../../../components/ui/QueryFallback';
import { ScrollScreen } from '../../../components/ui/ScrollScreen';
import { Skeleton, SkeletonBlock } from '../../../components/ui/Skeleton';
import { Text } from '../../../components/ui/Text';
import { useServerConfig } from '../../../hooks/useServerConfig';
import { showToast } from '../../../stores/overlays';
import { MAX_COMPACT_FONT_SCALE } from '../../../theme/typography';
import { getContactUrl } from '../../../utils/profile/contact';

function ContactDetails({ contact }: { contact: string }): ReactElement {
  const { t } = useTranslation();
  const url = getContactUrl(contact);

  async function copyContact(): Promise<void> {
    await setStringAsync(contact);
    showToast({ message: t('profile.contact.copied'), tone: 'success' });
  }

  return (
    <>
      <AccountIntro icon="mail" title={t('profile.contact.headline')} subtitle={t('profile.contact.subtitle')} />
      <Card isAccent>
        <Text selectable variant="label" align="center" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE} className="py-1">
          {contact}
        </Text>
        {/* A phone with no mail app rejects the URL, and gets the address to paste elsewhere. */}
        {url && <Button label={t('profile.contact.write')} onPress={() => openURL(url).catch(copyContact)} />}
        <Button variant="secondary" icon="copy-outline" label={t('profile.contact.copy')} onPress={copyContact} />
      </Card>
      <Notice icon="flag" message={t('profile.contact.reportHint')} />
    </>
  );
}

export function ContactScreen(): ReactElement {
  const { t } = useTranslation();
  const config = useServerConfig();
  const skeleton = (
    <Skeleton>
      <SkeletonBlock className="h-32 w-32 self-center rounded-full" />
      <SkeletonBlock className="h-48 rounded-hero" />
    </Skeleton>
  );
  return (
    <ScrollScreen header={<Header title={t('profile.contact.title')} />}>
      {config.data ? (
        <ContactDetails contact={config.data.operatorContact} />
      ) : (
        <QueryFallback query={config} skeleton={skeleton} />
      )}
    </ScrollScreen>
  );
}
