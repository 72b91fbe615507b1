import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { openSignIn } from '../../services/account/access';
import { getErrorMessage, hasErrorCode } from '../../services/api/errors';
import { EmptyState } from './EmptyState';

type QueryState = Pick<UseQueryResult, 'error' | 'isPaused' | 'isFetching'> & { refetch: () => unknown };

/** Reports whether the query's item is gone or was never a valid link. Cached data must then not be shown. */
export function isRemoved(query: Pick<QueryState, 'error'>): boolean {
  return hasErrorCode(query.error, 'not_found') || hasErrorCode(query.error, 'invalid_input');
}

/** What a query shows in place of its data: the skeleton, or the offline, removed, guest or error state. */
export function QueryFallback({ query, skeleton }: { query: QueryState; skeleton: ReactElement }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (isRemoved(query)) {
    const action = { label: t('common.goBack'), onPress: navigation.goBack };
    return (
      <EmptyState
        icon="eye-off"
        title={t('common.removedTitle')}
        message={t('common.removedMessage')}
        action={action}
      />
    );
  }
  if (query.isPaused) {
    return <EmptyState icon="cloud-offline" title={t('common.offlineTitle')} message={t('common.offlineHint')} />;
  }
  if (!query.error || query.isFetching) return skeleton;
  if (hasErrorCode(query.error, 'unauthenticated')) {
    const action = { label: t('common.signIn'), onPress: () => openSignIn(() => undefined) };
    return <EmptyState icon="person" title={t('common.signInTitle')} action={action} />;
  }
  const action = { label: t('common.retry'), onPress: query.refetch };
  return (
    <EmptyState icon="alert" title={t('common.errorTitle')} message={getErrorMessage(query.error)} action={action} />
  );
}
