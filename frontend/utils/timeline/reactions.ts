import type { Schemas } from '../../services/api/types';

type Post = Schemas['Post'];

export function applyLike(post: Post, isLiked: boolean): Post {
  return { ...post, isLiked, likeCount: post.likeCount + Number(isLiked) - Number(post.isLiked) };
}

/** Moves the viewer's vote. Before the first vote the counts are unknown, and stay null. */
export function applyVote(post: Post, optionIndex: number): Post {
  const pollOptions = post.pollOptions?.map(({ text, votes }, index) => ({
    text,
    votes: votes === null ? null : votes + Number(index === optionIndex) - Number(index === post.votedOptionIndex),
  }));
  return { ...post, pollOptions, votedOptionIndex: optionIndex };
}

type PollState = Pick<Post, 'pollOptions' | 'pollRevision' | 'isPollClosed'>;

/** Takes the counts of poll unless post has newer ones; socket events and responses arrive in any order. */
export function mergePollState(post: Post, { pollOptions, pollRevision, isPollClosed }: PollState): Post {
  if (pollRevision === undefined || pollRevision < (post.pollRevision ?? 0)) return post;
  return { ...post, pollOptions, pollRevision, isPollClosed: post.isPollClosed || isPollClosed };
}
