import { useSelector } from '@legendapp/state/react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useGpaState } from '../../hooks/gpa/useGpa';
import { syncGpa } from '../../services/gpa/edits';
import { canImport, discardGuestRecord, importGuestRecord } from '../../services/gpa/guestImport';
import { getReplicaState } from '../../stores/gpa/replicas';
import { useIsOffline } from '../../stores/network';
import { useUser } from '../../stores/session';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

/** Says which grades the screen lacks: the account's, or those entered as a guest. */
export function SyncNotices(): ReactElement {
  const { t } = useTranslation();
  const state = useGpaState();
  const guestState = useSelector(() => getReplicaState('guest'));
  const isSignedIn = useUser() !== null;
  const isOffline = useIsOffline();
  const { hasFetched, syncStatus } = state;

  return (
    <>
      {isSignedIn && !hasFetched && (isOffline || syncStatus === 'failed') && (
        <Notice icon="cloud-offline-outline" tone="warning" message={t('gpa.sync.notFetched')}>
          {!isOffline && <Button variant="link" label={t('common.retry')} onPress={syncGpa} />}
        </Notice>
      )}
      {canImport(guestState, state) && (
        <Notice icon="download-outline" title={t('gpa.import.title')} message={t('gpa.import.message')}>
          <View className="flex-row flex-wrap gap-x-6">
            <Button variant="link" label={t('gpa.import.confirm')} onPress={importGuestRecord} />
            <Button variant="link" label={t('gpa.import.discard')} onPress={discardGuestRecord} />
          </View>
        </Notice>
      )}
    </>
  );
}
