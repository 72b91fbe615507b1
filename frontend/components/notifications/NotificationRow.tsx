import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { markTargetRead } from '../../hooks/notifications/useNotifications';
import { useAge } from '../../hooks/timeline/useAge';
import type { Schemas } from '../../services/api/types';
import { describeNotification } from '../../services/notifications/describeNotification';
import { openTarget } from '../../services/notifications/targets';
import type { ColorToken } from '../../theme/colors';
import { joinDetails } from '../../utils/text';
import { Avatar } from '../ui/Avatar';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

type RowProps = { notification: Schemas['Notification'] };

const KIND_ICONS: Record<Schemas['NotificationKind'], { name: IconName; tone: ColorToken }> = {
  message: { name: 'chatbubbles', tone: 'link' },
  comment: { name: 'chatbubble', tone: 'link' },
  rating_invitation: { name: 'star', tone: 'star' },
  entry_approved: { name: 'checkmark-circle', tone: 'success' },
  entry_rejected: { name: 'close-circle', tone: 'danger' },
  entry_merged: { name: 'git-merge', tone: 'link' },
  content_hidden: { name: 'eye-off', tone: 'warning' },
  content_restored: { name: 'eye', tone: 'success' },
  account_suspended: { name: 'lock-closed', tone: 'danger' },
  account_restored: { name: 'lock-open', tone: 'success' },
};

function NotificationIcon({ notification: { kind, actor } }: RowProps): ReactElement {
  if (!actor) {
    return (
      <View className="h-12 w-12 items-center justify-center rounded-full bg-surface">
        <Icon {...KIND_ICONS[kind]} size={24} />
      </View>
    );
  }
  return (
    <View>
      <Avatar name={actor.displayName} size={48} />
      <View className="absolute -bottom-1 -end-1 h-6 w-6 items-center justify-center rounded-full border-2 border-background bg-surface">
        <Icon {...KIND_ICONS[kind]} size={12} />
      </View>
    </View>
  );
}

export const NotificationRow = memo(function NotificationRow({ notification }: RowProps): ReactElement {
  const { t } = useTranslation();
  const { excerpt, isRead, createdAt, targetId } = notification;
  const title = describeNotification(notification);
  const age = useAge(createdAt);

  function openNotification(): void {
    openTarget(notification);
    if (!isRead) markTargetRead(targetId);
  }

  return (
    <Touchable
      aria-label={joinDetails(!isRead && t('notifications.unread'), title, excerpt, age)}
      onPress={openNotification}
      className="flex-row items-start gap-3 border-b border-outline py-3.5"
    >
      <NotificationIcon notification={notification} />
      <View className="flex-1 gap-0.5">
        <Text weight={isRead ? 'regular' : 'semibold'}>{title}</Text>
        {excerpt ? (
          <Text
            variant="caption"
            tone={isRead ? 'muted' : 'foreground'}
            align="content"
            numberOfLines={2}
            className="max-w-full self-start"
          >
            {excerpt}
          </Text>
        ) : null}
        <Text variant="small" tone={isRead ? 'muted' : 'link'}>
          {age}
        </Text>
      </View>
      {!isRead && <View className="mt-2 h-2.5 w-2.5 rounded-full bg-link" />}
    </Touchable>
  );
});
