import { isToday, isYesterday } from 'date-fns';
import { setStringAsync } from 'expo-clipboard';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { formatDate, formatTime } from '../../locales/format';
import { ApiError, getErrorMessage } from '../../services/api/errors';
import type { Schemas } from '../../services/api/types';
import { removeUnsent, transmitMessage } from '../../services/chat/sender';
import { openReportSheet } from '../../services/moderation/report';
import { type MenuAction, showMenu, showToast } from '../../stores/overlays';
import type { MessageRow } from '../../utils/chat/rows';
import { joinDetails } from '../../utils/text';
import { Button } from '../ui/Button';
import { StatusLabel } from '../ui/StatusLabel';
import { Text } from '../ui/Text';

function DaySeparator({ date }: { date: string }): ReactElement {
  const { t } = useTranslation();
  const recentDay = isToday(date) ? t('chat.today') : isYesterday(date) && t('chat.yesterday');
  return (
    <Text variant="caption" tone="muted" align="center" className="py-3">
      {recentDay || formatDate(date)}
    </Text>
  );
}

function FailureActions({ id, errorCode = 'unknown' }: Pick<MessageRow, 'id' | 'errorCode'>): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="alert" className="max-w-[80%] items-end pt-1">
      <StatusLabel
        icon="alert-circle"
        tone="danger"
        label={joinDetails(t('chat.states.failed'), getErrorMessage(new ApiError(0, errorCode)))}
      />
      <View className="flex-row gap-5">
        <Button variant="link" label={t('common.delete')} onPress={() => removeUnsent(id)} />
        <Button variant="link" label={t('common.retry')} onPress={() => transmitMessage(id)} />
      </View>
    </View>
  );
}

type MessageBubbleProps = MessageRow & { peer?: Schemas['UserSummary'] };

/** Takes the row's fields as separate props, so that a new message re-renders only the bubbles that it changes. */
export const MessageBubble = memo(function MessageBubble(props: MessageBubbleProps): ReactElement {
  const { id, text, sentAt, state, isHidden, errorCode, startsDay, endsGroup, peer } = props;
  const { t } = useTranslation();
  const isOwn = state !== 'received';
  const details = joinDetails(state !== 'sending' && formatTime(sentAt), isOwn && t(`chat.states.${state}`));

  function openMenu(): void {
    const copy: MenuAction = {
      label: t('chat.copy'),
      icon: 'copy',
      onPress: () => setStringAsync(text).then(() => showToast({ message: t('chat.copied') })),
    };
    const report: MenuAction = {
      label: t('chat.reportMessage'),
      icon: 'flag',
      onPress: () => openReportSheet({ targetType: 'message', targetId: id, author: peer }),
    };
    showMenu({ title: formatTime(sentAt), actions: isOwn ? [copy] : [copy, report] });
  }

  return (
    <View className={endsGroup ? 'pb-2.5' : 'pb-1'}>
      {startsDay && <DaySeparator date={sentAt} />}
      <View className={isOwn ? 'items-end' : 'items-start'}>
        {text ? (
          <Pressable
            onLongPress={openMenu}
            accessibilityHint={joinDetails(!isOwn && peer?.displayName, details)}
            accessibilityActions={[{ name: 'longpress', label: t('common.more') }]}
            onAccessibilityAction={openMenu}
            className={`max-w-[80%] rounded-[20px] px-3.5 py-2.5 active:opacity-80 ${isOwn ? 'rounded-ee-md bg-accent' : 'rounded-es-md bg-surface'}`}
          >
            <Text align="content" tone={isOwn ? 'onAccent' : 'foreground'}>
              {text}
            </Text>
          </Pressable>
        ) : null}
        {isHidden && <StatusLabel icon="eye-off" label={t('chat.hiddenMessage')} />}
        {state === 'failed' && <FailureActions id={id} errorCode={errorCode} />}
        {state !== 'failed' && endsGroup && (
          <Text variant="small" weight="regular" tone="muted" className="px-1 pt-1">
            {details}
          </Text>
        )}
      </View>
    </View>
  );
});
