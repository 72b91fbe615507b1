import type { FlashListRef, ListRenderItemInfo } from '@shopify/flash-list';
import { memo, type ReactElement, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import type { Turn } from '../../hooks/assistant/queries';
import { useEndAnchor } from '../../hooks/assistant/useEndAnchor';
import { useQuestionScroll } from '../../hooks/assistant/useQuestionScroll';
import { useTheme } from '../../theme/ThemeProvider';
import { List } from '../ui/List';
import { Skeleton, SkeletonBlock } from '../ui/Skeleton';
import { AssistantLabel, TurnRow } from './TurnRow';

type TurnListProps = {
  /** Newest first. */
  turns: Turn[];
  pendingQuestion: Turn | undefined;
  isLoadingOlder: boolean;
  onLoadOlder: () => void;
};

const CONTENT_PADDING = { paddingHorizontal: 20, paddingBottom: 8 };
const START_AT_BOTTOM = { startRenderingFromBottom: true };
/** The row of the waiting indicator. FlashList would leave a footer below the visible area. */
const PENDING_REPLY: Turn = { id: 'pending', role: 'assistant', text: '', createdAt: '' };

export function ReplySkeleton(): ReactElement {
  return (
    <Skeleton className="gap-3 py-2">
      <SkeletonBlock className="h-3.5 w-11/12 rounded-full" />
      <SkeletonBlock className="h-3.5 w-full rounded-full" />
      <SkeletonBlock className="h-3.5 w-3/5 rounded-full" />
    </Skeleton>
  );
}

function WaitingIndicator(): ReactElement {
  const { t } = useTranslation();
  return (
    <View aria-live="polite" className="gap-2 pb-2">
      <AssistantLabel label={t('assistant.thinking')} />
      <ReplySkeleton />
    </View>
  );
}

function renderTurn({ item }: ListRenderItemInfo<Turn>): ReactElement {
  return item === PENDING_REPLY ? <WaitingIndicator /> : <TurnRow turn={item} />;
}

export const TurnList = memo(function TurnList({
  turns,
  pendingQuestion,
  isLoadingOlder,
  onLoadOlder,
}: TurnListProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const listRef = useRef<FlashListRef<Turn>>(null);
  const isWaiting = pendingQuestion !== undefined && !turns.some(({ id }) => id === pendingQuestion.id);
  const rows = useMemo(
    () => [...(isWaiting ? [PENDING_REPLY, pendingQuestion] : []), ...turns].reverse(),
    [turns, pendingQuestion, isWaiting],
  );

  useQuestionScroll(listRef, rows, isWaiting);
  const endAnchorHandlers = useEndAnchor(listRef);

  return (
    <List
      ref={listRef}
      {...endAnchorHandlers}
      data={rows}
      renderItem={renderTurn}
      keyExtractor={({ id }) => id}
      getItemType={({ role }) => role}
      maintainVisibleContentPosition={START_AT_BOTTOM}
      onStartReached={onLoadOlder}
      ListHeaderComponent={
        isLoadingOlder ? <ActivityIndicator color={colors.link} aria-label={t('common.loading')} /> : null
      }
      contentContainerStyle={CONTENT_PADDING}
    />
  );
});
