import { openSettings } from 'expo-linking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { requestAlertPermission, useAlertPermission } from '../../hooks/notifications/useAlertPermission';
import { showError } from '../../services/api/errors';
import { useUser } from '../../stores/session';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

/** Offers the system's permission while the account has notifications on and the phone shows none. */
export function AlertPermissionNotice(): ReactElement | null {
  const { t } = useTranslation();
  const permission = useAlertPermission();
  const user = useUser();
  if (!user?.hasNotifications || !permission || permission === 'granted') return null;

  const isAskable = permission === 'askable';
  return (
    <View className="py-2">
      <Notice
        icon="notifications-off-outline"
        title={t('notifications.alertsOff')}
        message={t('notifications.alertsOffHint')}
      >
        <Button
          variant="link"
          label={t(isAskable ? 'notifications.allowAlerts' : 'notifications.openSettings')}
          onPress={() => (isAskable ? requestAlertPermission() : openSettings()).catch(showError)}
        />
      </Notice>
    </View>
  );
}
