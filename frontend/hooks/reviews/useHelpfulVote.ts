import { useMutation } from '@tanstack/react-query';
import { selectionAsync } from 'expo-haptics';
import { runAsStudent } from '../../services/account/access';
import { api } from '../../services/api/client';
import type { Schemas } from '../../services/api/types';
import { queryClient } from '../../services/queryClient';
import { REVIEW_LIST_KEY } from '../../services/reviews/reviews';
import { updatePagedItems } from '../usePagedQuery';

type Review = Schemas['Review'];
type Vote = { id: string; isHelpful: boolean };

/** Returns the same object for another review, such as one that the list has recycled the row for. */
function applyVote(review: Review, { id, isHelpful }: Vote): Review {
  if (review.id !== id || review.isHelpful === isHelpful) return review;
  return { ...review, isHelpful, helpfulCount: review.helpfulCount + (isHelpful ? 1 : -1) };
}

/** Shows a vote at once. The cache holds only confirmed votes, so a failure rolls back by itself. */
export function useHelpfulVote(review: Review): { shownReview: Review; toggleVote: () => void } {
  const { mutate, isPending, variables } = useMutation({
    // Quick taps reach the server in order.
    scope: { id: 'helpful-vote' },
    mutationFn: ({ id, isHelpful }: Vote) =>
      isHelpful
        ? api.put('/reviews/{id}/helpful-vote', { path: { id } })
        : api.delete('/reviews/{id}/helpful-vote', { path: { id } }),
    onMutate: () => void selectionAsync(),
    onSuccess: (_response, vote) => {
      updatePagedItems<Review>(REVIEW_LIST_KEY, (reviews) => reviews.map((item) => applyVote(item, vote)));
      // A response that is on its way can predate the vote, and would erase it.
      void queryClient.invalidateQueries({ queryKey: REVIEW_LIST_KEY, fetchStatus: 'fetching' });
    },
  });
  const shownReview = isPending ? applyVote(review, variables) : review;
  const toggleVote = (): void => runAsStudent(() => mutate({ id: review.id, isHelpful: !shownReview.isHelpful }));
  return { shownReview, toggleVote };
}
