import { useSelector } from '@legendapp/state/react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useGpaState } from '../../hooks/gpa/useGpa';
import { i18n } from '../../locales/i18n';
import { syncGpa } from '../../services/gpa/edits';
import { canImport, discardGuestRecord, importGuestRecord } from '../../services/gpa/guestImport';
import type { RejectedEdit } from '../../stores/gpa/rejections';
import { getReplicas, getReplicaState } from '../../stores/gpa/replicas';
import { useIsOffline } from '../../stores/network';
import { useUser } from '../../stores/session';
import { MAX_COURSE_COUNT, MAX_TERM_COUNT } from '../../utils/gpa/limits';
import { joinDetails } from '../../utils/text';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { formatCredits, getGradeLabel } from './labels';

/** Names what the edit held, so that the user can enter it again. */
function describeRejection({ edit, code, termName, courseName }: RejectedEdit): string {
  const { grade, credits } = 'course' in edit ? edit.course : {};
  const subject = joinDetails(
    'termName' in edit ? edit.termName : termName,
    courseName,
    grade && getGradeLabel(grade),
    credits !== undefined && formatCredits(credits),
  );
  const limit = code === 'too_many_terms' ? MAX_TERM_COUNT : MAX_COURSE_COUNT;
  return `${subject || i18n.t('gpa.rejection.settings')}: ${i18n.t(`gpa.rejection.${code}`, { limit })}`;
}

/** Whatever about storage and sync needs the user's attention. */
export function SyncNotices(): ReactElement {
  const { t } = useTranslation();
  const state = useGpaState();
  const guestState = useSelector(() => getReplicaState('guest'));
  const isSignedIn = useUser() !== null;
  const isOffline = useIsOffline();
  const { rejections, hasWriteFailed, hasFetched, syncStatus } = state;

  return (
    <>
      {hasWriteFailed && (
        <Notice icon="alert-circle" tone="danger" message={t('gpa.sync.writeFailed')}>
          <Button variant="link" label={t('common.retry')} onPress={() => getReplicas().current.save()} />
        </Notice>
      )}
      {isSignedIn && !hasFetched && (isOffline || syncStatus === 'failed') && (
        <Notice icon="cloud-offline-outline" tone="warning" message={t('gpa.sync.notFetched')}>
          {!isOffline && <Button variant="link" label={t('common.retry')} onPress={syncGpa} />}
        </Notice>
      )}
      {rejections.length > 0 && (
        <Notice
          icon="alert-circle"
          tone="warning"
          title={t('gpa.rejection.title', { count: rejections.length })}
          message={rejections.map(describeRejection).join('\n')}
        >
          <Button
            variant="link"
            label={t('gpa.rejection.dismiss')}
            onPress={() => getReplicas().current.dismissRejections()}
          />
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
