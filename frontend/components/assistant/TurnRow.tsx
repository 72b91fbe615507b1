import { setStringAsync } from 'expo-clipboard';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Turn } from '../../hooks/assistant/queries';
import { openReportSheet } from '../../services/moderation/report';
import { showToast } from '../../stores/overlays';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { ReplyMarkdown } from './ReplyMarkdown';

export function AssistantLabel({ label }: { label: string }): ReactElement {
  return (
    <View className="flex-row items-center gap-2">
      <View className="h-7 w-7 items-center justify-center rounded-full bg-accent">
        <Icon name="sparkles" size={14} tone="onAccent" />
      </View>
      <Text variant="caption" weight="medium" tone="muted">
        {label}
      </Text>
    </View>
  );
}

function Question({ turn }: { turn: Turn }): ReactElement {
  return (
    <View className="mb-4 mt-2 max-w-[85%] self-end rounded-3xl rounded-ee-md bg-accent px-4 py-2.5">
      <Text selectable tone="onAccent" align="content">
        {turn.text}
      </Text>
    </View>
  );
}

function Reply({ turn }: { turn: Turn }): ReactElement {
  const { t } = useTranslation();

  async function copyReply(): Promise<void> {
    await setStringAsync(turn.text);
    showToast({ message: t('assistant.copied'), tone: 'success' });
  }

  return (
    <View className="gap-2">
      <AssistantLabel label={t('common.tabs.assistant')} />
      <ReplyMarkdown text={turn.text} />
      <View className="-ms-2.5 -mt-1 flex-row">
        <IconButton icon="copy-outline" label={t('assistant.copy')} variant="plain" tone="muted" onPress={copyReply} />
        <IconButton
          icon="flag-outline"
          label={t('assistant.report')}
          variant="plain"
          tone="muted"
          onPress={() => openReportSheet({ targetType: 'assistant_turn', targetId: turn.id })}
        />
      </View>
    </View>
  );
}

export const TurnRow = memo(function TurnRow({ turn }: { turn: Turn }): ReactElement {
  return turn.role === 'user' ? <Question turn={turn} /> : <Reply turn={turn} />;
});
