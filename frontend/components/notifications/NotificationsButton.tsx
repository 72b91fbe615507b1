import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnreadNotificationCount } from '../../hooks/notifications/useNotifications';
import { runSignedIn } from '../../services/account/access';
import { IconButton } from '../ui/IconButton';

export function NotificationsButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="notifications-outline"
      label={t('notifications.title')}
      badgeCount={useUnreadNotificationCount().data}
      onPress={() => runSignedIn(() => navigation.navigate('Notifications'))}
    />
  );
}
