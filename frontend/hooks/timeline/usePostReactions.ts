import { useMutation } from '@tanstack/react-query';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { runAsStudent } from '../../services/account/access';
import { api } from '../../services/api/client';
import { isTransientError } from '../../services/api/errors';
import type { Schemas } from '../../services/api/types';
import { storePost } from '../../services/timeline/postCache';
import { refreshPost } from '../../services/timeline/posts';
import { applyLike, applyVote } from '../../utils/timeline/reactions';

type Post = Schemas['Post'];
type Reaction = { optimisticPost: Post; sendRequest: () => Promise<Post> };

export type PostReactions = { shownPost: Post; toggleLike: () => void; castVote: (optionIndex: number) => void };

/** Shows a like or a vote at once. The cache holds only the server's answers, so a failure rolls back by itself. */
export function usePostReactions(post: Post): PostReactions {
  const { mutate, isPending, variables } = useMutation({
    mutationKey: ['posts', 'reaction', post.id],
    // One scope per post sends quick taps in their order.
    scope: { id: post.id },
    mutationFn: (reaction: Reaction) => reaction.sendRequest(),
    onSuccess: storePost,
    onError: (error, { optimisticPost }) => {
      // A refusal means that the poll has closed or the post is gone.
      if (!isTransientError(error)) void refreshPost(optimisticPost.id);
    },
  });
  // The list recycles a row for another post while a request is pending.
  const shownPost = isPending && variables.optimisticPost.id === post.id ? variables.optimisticPost : post;
  const path = { id: post.id };

  function sendReaction(reaction: Reaction): void {
    runAsStudent(() => {
      void impactAsync(ImpactFeedbackStyle.Light);
      mutate(reaction);
    });
  }

  function toggleLike(): void {
    const isLiked = !shownPost.isLiked;
    sendReaction({
      optimisticPost: applyLike(shownPost, isLiked),
      sendRequest: () => (isLiked ? api.put('/posts/{id}/like', { path }) : api.delete('/posts/{id}/like', { path })),
    });
  }

  function castVote(optionIndex: number): void {
    if (optionIndex === shownPost.votedOptionIndex) return;
    sendReaction({
      optimisticPost: applyVote(shownPost, optionIndex),
      sendRequest: () => api.post('/posts/{id}/vote', { path, body: { optionIndex } }),
    });
  }

  return { shownPost, toggleLike, castVote };
}
