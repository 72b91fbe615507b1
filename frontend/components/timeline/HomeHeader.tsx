import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { openSignIn } from '../../services/account/access';
import { useUser } from '../../stores/session';
import { getGreetingName } from '../../utils/timeline/greeting';
import { ChatsButton } from '../chat/ChatsButton';
import { NotificationsButton } from '../notifications/NotificationsButton';
import { Button } from '../ui/Button';
import { TabHeader } from '../ui/Header';

export function HomeHeader(): ReactElement {
  const { t } = useTranslation();
  const user = useUser();
  const name = getGreetingName(user?.displayName ?? '');
  const actions = user ? (
    <>
      <NotificationsButton />
      <ChatsButton />
    </>
  ) : (
    <Button isCompact variant="secondary" label={t('common.signIn')} onPress={openSignIn} />
  );
  return (
    <TabHeader
      overline={t(name ? 'timeline.welcomeBack' : 'timeline.welcomeGuest')}
      title={name || t('common.appName')}
      actions={actions}
    />
  );
}
