import { type ReactElement, useCallback } from 'react';
import { View } from 'react-native';
import { type Turn, useTurns } from '../../hooks/assistant/queries';
import { useQuestionForm } from '../../hooks/assistant/useQuestionForm';
import { runAsStudent } from '../../services/account/access';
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

export function Conversation({ header }: { header: ReactElement }): ReactElement {
  // Read beside the form, so that a reply replaces its pending rows within one render.
  const history = useTurns();
  const form = useQuestionForm();
  const { data: turns = NO_TURNS, hasNextPage, isFetchingNextPage, fetchNextPage } = history;
  const hasRows = turns.length > 0 || form.pendingQuestion !== undefined;

  const loadOlderTurns = useCallback(() => {
    if (hasNextPage) void fetchNextPage({ cancelRefetch: false });
  }, [hasNextPage, fetchNextPage]);

  function askStarter(question: string): void {
    form.setText(question);
    void form.submit();
  }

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
    if (!history.data) return <QueryFallback query={history} skeleton={<ConversationSkeleton />} />;
    // A starter would replace the text that is being written.
    return (
      <Welcome>
        {form.text === '' && <StarterQuestions onAsk={(question) => runAsStudent(() => askStarter(question))} />}
      </Welcome>
    );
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
