import { useSelector } from '@legendapp/state/react';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatCount } from '../../locales/format';
import type { Schemas } from '../../services/api/types';
import { refreshPost } from '../../services/timeline/posts';
import { now$ } from '../../stores/timeline/clock';
import { joinDetails } from '../../utils/text';
import { calculatePollResults, getTimeLeft } from '../../utils/timeline/poll';
import { Text } from '../ui/Text';
import { PollOptionBar } from './PollOptionBar';

type PollProps = { post: Schemas['Post']; closesAt: string; onVote: (optionIndex: number) => void };

export function Poll({ post, closesAt, onVote }: PollProps): ReactElement {
  const { t } = useTranslation();
  const { id, pollOptions = [], isPollClosed = false } = post;
  const results = calculatePollResults(pollOptions);
  const winningCount = Math.max(1, ...pollOptions.map(({ votes }) => votes ?? 0));

  const deadlineText = useSelector(() => {
    if (isPollClosed) return t('timeline.poll.closed');
    const { unit, count } = getTimeLeft(closesAt, now$.get());
    return t(`timeline.poll.closesIn${unit}`, { count });
  });

  // Only the server closes a poll, since the phone's clock can be wrong. A guest has no socket to be told on.
  const isOverdue = useSelector(() => !isPollClosed && now$.get() >= Date.parse(closesAt));
  useEffect(() => {
    if (isOverdue) void refreshPost(id);
  }, [id, isOverdue]);

  return (
    <View className="gap-2.5">
      <View role="radiogroup" aria-label={t('timeline.types.poll')} className="gap-2">
        {pollOptions.map((option, index) => (
          <PollOptionBar
            key={index}
            text={option.text}
            percent={results?.percents[index]}
            isChosen={index === post.votedOptionIndex}
            isHighlighted={isPollClosed ? option.votes === winningCount : index === post.votedOptionIndex}
            isDisabled={isPollClosed || post.status === 'hidden'}
            onPress={() => onVote(index)}
          />
        ))}
      </View>
      <Text variant="caption" tone="muted">
        {joinDetails(
          results
            ? t('timeline.poll.voteCount', { count: results.voteCount, total: formatCount(results.voteCount) })
            : t('timeline.poll.voteToSee'),
          deadlineText,
        )}
      </Text>
    </View>
  );
}
