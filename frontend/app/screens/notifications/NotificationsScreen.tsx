import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AlertPermissionNotice } from '../../../components/notifications/AlertPermissionNotice';
import { NotificationRow } from '../../../components/notifications/NotificationRow';
import { EmptyState } from '../../../components/ui/EmptyState';
import { Header } from '../../../components/ui/Header';
import { IconButton } from '../../../components/ui/IconButton';
import { PagedList } from '../../../components/ui/PagedList';
import { Screen } from '../../../components/ui/Screen';
import { ScrollScreen } from '../../../components/ui/ScrollScreen';
import { markNotificationsRead, useNotifications } from '../../../hooks/notifications/useNotifications';
import { openSignIn } from '../../../services/account/access';
import { showError } from '../../../services/api/errors';
import { resetToHome } from '../../../services/navigation';
import { useIsOffline } from '../../../stores/network';
import { useUser } from '../../../stores/session';

export function NotificationsScreen(): ReactElement {
  const { t } = useTranslation();
  const user = useUser();
  const isOffline = useIsOffline();
  const query = useNotifications();

  if (!user) {
    return (
      <ScrollScreen header={<Header title={t('notifications.title')} />}>
        <EmptyState
          icon="notifications"
          title={t('common.signInTitle')}
          message={t('notifications.emptyMessage')}
          action={{ label: t('common.signIn'), onPress: () => openSignIn(() => undefined) }}
        />
      </ScrollScreen>
    );
  }

  const markAllButton = query.data?.some(({ isRead }) => !isRead) && (
    <IconButton
      icon="checkmark-done"
      label={t('notifications.markAllRead')}
      isDisabled={isOffline}
      onPress={() => markNotificationsRead({}).catch(showError)}
    />
  );
  return (
    <Screen header={<Header title={t('notifications.title')} actions={markAllButton} />} savedAt={query.dataUpdatedAt}>
      <PagedList
        query={query}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <NotificationRow notification={item} />}
        ListHeaderComponent={AlertPermissionNotice}
        empty={
          <EmptyState
            icon="notifications"
            title={t('notifications.emptyTitle')}
            message={t('notifications.emptyMessage')}
            action={{ label: t('notifications.openHome'), onPress: resetToHome }}
          />
        }
      />
    </Screen>
  );
}
