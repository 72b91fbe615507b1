import { type ReactElement, useCallback, useEffect, useEffectEvent } from 'react';
import { ScrollView, View } from 'react-native';
import { type Turn, useTurns } from '../../hooks/assistant/queries';
import { useQuestionForm } from '../../hooks/assistant/useQuestionForm';
import { QueryFallback } from '../ui/QueryFallback';
import { Screen } from '../ui/Screen';
import { SkeletonBlock } from '../ui/Skeleton';
import { QuestionComposer } from './QuestionComposer';
import { ReplySkeleton, TurnList } from './TurnList';
import { StarterQuestions, Welcome } from './Welcome';

const NO_TURNS: Turn[] = [];

function ConversationSkeleton(): ReactElement {
  return (
    <View className="flex-1 justify-end gap-4 px-5 pb-6">
      <SkeletonBlock className="h-11 w-3/5 self-end rounded-3xl" />
      <ReplySkeleton />
    </View>
  );
}

export type ConversationProps = {
  header: ReactElement;
  /** A starter question to ask. It can have been chosen before sign-in and consent. */
  starter: string | undefined;
  onChangeStarter: (starter: string | undefined) => void;
};

export function Conversation({ header, starter, onChangeStarter }: ConversationProps): ReactElement {
  // Read beside the form, so that a reply replaces its pending rows within one render.
  const history = useTurns();
  const form = useQuestionForm();
  const { data: turns = NO_TURNS, hasNextPage, isFetchingNextPage, fetchNextPage } = history;
  const hasRows = turns.length > 0 || form.pendingQuestion !== undefined;

  const loadOlderTurns = useCallback(() => {
    if (hasNextPage) void fetchNextPage({ cancelRefetch: false });
  }, [hasNextPage, fetchNextPage]);

  const askStarter = useEffectEvent((question: string) => {
    onChangeStarter(undefined);
    // A starter would replace the text that is being written.
    if (form.text !== '') return;
    form.setText(question);
    void form.submit();
  });
  useEffect(() => {
    if (starter) askStarter(starter);
  }, [starter]);

  function renderContent(): ReactElement {
    if (hasRows) {
      return (
        <TurnList
          turns={turns}
          pendingQuestion={form.pendingQuestion}
          isLoadingOlder={isFetchingNextPage}
          onLoadOlder={loadOlderTurns}
        />
      );
    }
    if (!history.data) {
      return (
        <ScrollView contentContainerClassName="grow">
          <QueryFallback query={history} skeleton={<ConversationSkeleton />} />
        </ScrollView>
      );
    }
    return <Welcome>{form.text === '' && <StarterQuestions onAsk={onChangeStarter} />}</Welcome>;
  }

  return (
    <Screen
      header={header}
      savedAt={history.dataUpdatedAt}
      footer={<QuestionComposer form={form} hasDisclaimer={hasRows} />}
    >
      {renderContent()}
    </Screen>
  );
}
