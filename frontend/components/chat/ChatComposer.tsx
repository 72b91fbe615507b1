import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsReadOnly } from '../../hooks/account/useIsReadOnly';
import { useAlertPermissionPrompt } from '../../hooks/notifications/useAlertPermissionPrompt';
import { showError } from '../../services/api/errors';
import { limits } from '../../services/api/limits.gen';
import type { Schemas } from '../../services/api/types';
import { sendMessage } from '../../services/chat/sender';
import { unblockUser } from '../../services/moderation/blocks';
import { getDraft, removeDraft, saveDraft } from '../../stores/drafts';
import { getAccountId } from '../../stores/session';
import { Button } from '../ui/Button';
import { MessageInput } from '../ui/MessageInput';
import { Notice } from '../ui/Notice';

type ChatComposerProps = {
  chat: Schemas['Chat'];
  /** Until the thread is on screen, a sent message would have nowhere to appear. */
  isThreadLoaded: boolean;
};

function DraftInput({ chatId, isDisabled }: { chatId: string; isDisabled: boolean }): ReactElement {
  const { t } = useTranslation();
  const askForAlertPermission = useAlertPermissionPrompt();
  const draftName = `chat:${chatId}`;
  const [accountId] = useState(getAccountId);
  const [text, setText] = useState(() => getDraft<string>(accountId, draftName)?.values ?? '');

  function changeText(nextText: string): void {
    setText(nextText);
    // The outbox gives each message its own key.
    void (nextText
      ? saveDraft(accountId, draftName, { values: nextText, idempotencyKey: '' })
      : removeDraft(accountId, draftName));
  }

  function sendText(): void {
    sendMessage(chatId, text.trim());
    changeText('');
    void askForAlertPermission();
  }

  return (
    <MessageInput
      value={text}
      onChangeText={changeText}
      onSend={sendText}
      placeholder={t('chat.placeholder')}
      characterLimit={limits.ChatSendEvent.text.maxLength}
      isDisabled={isDisabled}
    />
  );
}

/** The message input, or the reason why the chat takes no messages. */
export function ChatComposer({ chat, isThreadLoaded }: ChatComposerProps): ReactElement {
  const { t } = useTranslation();
  const isReadOnly = useIsReadOnly();
  const { peer } = chat;
  if (chat.canSend) return <DraftInput chatId={chat.id} isDisabled={isReadOnly || !isThreadLoaded} />;
  if (!peer || !chat.isPeerBlocked) return <Notice icon="lock-closed" tone="muted" message={t('chat.closedNotice')} />;
  return (
    <Notice icon="ban" tone="muted" message={t('chat.blockedNotice', { name: peer.displayName })}>
      <Button variant="link" label={t('chat.unblock')} onPress={() => unblockUser(peer).catch(showError)} />
    </Notice>
  );
}
