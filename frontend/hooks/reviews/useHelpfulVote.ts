import { useMutation } from '@tanstack/react-query';
import { selectionAsync } from 'expo-haptics';
import { runAsStudent } from '../../services/account/access';
import { api } from '../../services/api/client';
import type { Schemas } from '../../services/api/types';
import { REVIEW_LIST_KEY } from '../../services/reviews/reviews';
import { updatePagedItems } from '../usePagedQuery';

type Review = Schemas['Review'];
type Vote = { id: string; isHelpful: boolean };

function showVote({ id, isHelpful }: Vote): void {
  updatePagedItems<Review>(REVIEW_LIST_KEY, (reviews) =>
    reviews.map((review) =>
      review.id === id && review.isHelpful !== isHelpful
        ? { ...review, isHelpful, helpfulCount: review.helpfulCount + (isHelpful ? 1 : -1) }
        : review,
    ),
  );
}

/** Returns a function that toggles the user's helpful vote. The list keeps its order until it is refetched. */
export function useHelpfulVote(review: Review): () => void {
  const { mutate } = useMutation({
    // Quick taps reach the server in order.
    scope: { id: 'helpful-vote' },
    mutationFn: ({ id, isHelpful }: Vote) =>
      isHelpful
        ? api.put('/reviews/{id}/helpful-vote', { path: { id } })
        : api.delete('/reviews/{id}/helpful-vote', { path: { id } }),
    onMutate: (vote) => {
      void selectionAsync();
      showVote(vote);
    },
    // After a sign-in, a refetch can overwrite the optimistic state.
    onSuccess: (_response, vote) => showVote(vote),
    onError: (_error, vote) => showVote({ ...vote, isHelpful: !vote.isHelpful }),
  });
  return () => runAsStudent(() => mutate({ id: review.id, isHelpful: !review.isHelpful }));
}
