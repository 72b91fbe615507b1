import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { runAsStudent } from '../../services/account/access';
import { updateProfile } from '../../services/account/profile';
import { useUser } from '../../stores/session';
import { SettingsRow } from '../ui/SettingsRow';
import { Toggle } from '../ui/Toggle';
import { AlertPermissionNotice } from './AlertPermissionNotice';

export function NotificationsSettingsRow(): ReactElement | null {
  const { t } = useTranslation();
  const user = useUser();
  const update = useMutation({ mutationFn: (hasNotifications: boolean) => updateProfile({ hasNotifications }) });
  if (!user) return null;

  return (
    <>
      <SettingsRow
        icon="notifications"
        label={t('notifications.title')}
        trailing={
          <Toggle
            label={t('notifications.title')}
            isOn={update.isPending ? update.variables : user.hasNotifications}
            onChange={(isOn) => runAsStudent(() => update.mutate(isOn))}
          />
        }
      />
      <AlertPermissionNotice />
    </>
  );
}
