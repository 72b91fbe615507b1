import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FactRow } from '../../../components/profile/FactRow';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { Header } from '../../../components/ui/Header';
import { Notice } from '../../../components/ui/Notice';
import { ScrollScreen } from '../../../components/ui/ScrollScreen';
import { SectionHeader } from '../../../components/ui/SectionHeader';
import { useDataExport, useDeletionRequest } from '../../../hooks/profile/useAccountData';
import { useIsOffline } from '../../../stores/network';

export function DeleteDataScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const dataExport = useDataExport();
  const deletionRequest = useDeletionRequest();
  return (
    <ScrollScreen
      header={<Header isForm title={t('profile.deletion.title')} />}
      footer={
        <Button
          variant="danger"
          icon="trash"
          label={t('profile.deletion.confirm')}
          onPress={() => deletionRequest.mutate(undefined, { onSuccess: navigation.goBack })}
          isLoading={deletionRequest.isPending}
          isDisabled={isOffline}
        />
      }
    >
      <Notice
        icon="time"
        tone="warning"
        title={t('profile.deletion.delayTitle')}
        message={t('profile.deletion.delayMessage')}
      />
      <Card>
        <SectionHeader title={t('profile.deletion.removedTitle')} />
        <FactRow icon="person-outline" tone="danger" text={t('profile.deletion.removed.account')} />
        <FactRow icon="star-outline" tone="danger" text={t('profile.deletion.removed.reviews')} />
        <FactRow icon="newspaper-outline" tone="danger" text={t('profile.deletion.removed.posts')} />
        <FactRow icon="book-outline" tone="danger" text={t('profile.deletion.removed.listings')} />
        <FactRow icon="school-outline" tone="danger" text={t('profile.deletion.removed.records')} />
      </Card>
      <Card>
        <SectionHeader title={t('profile.deletion.keptTitle')} />
        <FactRow icon="chatbubbles-outline" text={t('profile.deletion.kept.messages')} />
        <FactRow icon="library-outline" text={t('profile.deletion.kept.suggestions')} />
      </Card>
      <Button
        variant="link"
        icon="download-outline"
        label={t('profile.deletion.exportFirst')}
        onPress={dataExport.mutate}
        isLoading={dataExport.isPending}
        isDisabled={isOffline}
      />
    </ScrollScreen>
  );
}
