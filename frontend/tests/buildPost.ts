import type { Schemas } from '../services/api/types';

type Post = Schemas['Post'];

export function buildPost(changes: Partial<Post> = {}): Post {
  return {
    id: 'post-1',
    authorId: 'user-2',
    authorName: 'Omar K.',
    universityId: 'university-1',
    type: 'update',
    text: 'The library is open late',
    link: null,
    imageUrls: [],
    likeCount: 3,
    commentCount: 0,
    isLiked: false,
    status: 'visible',
    createdAt: '2027-01-01T00:00:00Z',
    ...changes,
  };
}

export function buildOptions(...counts: (number | null)[]) {
  return counts.map((votes, index) => ({ text: ['Library', 'Lounge', 'Home'][index] ?? `Option ${index}`, votes }));
}

/** An open poll whose counts are withheld. */
export function buildPoll(changes: Partial<Post> = {}): Post {
  return buildPost({
    type: 'poll',
    text: 'Where do you study?',
    pollOptions: buildOptions(null, null, null),
    pollClosesAt: '2999-01-01T00:00:00Z',
    isPollClosed: false,
    ...changes,
  });
}

export function buildComment(changes: Partial<Schemas['Comment']> = {}): Schemas['Comment'] {
  return {
    id: 'comment-1',
    postId: 'post-1',
    authorId: 'user-1',
    authorName: 'Layla H.',
    text: 'Thanks',
    status: 'visible',
    createdAt: '2027-01-01T00:00:00Z',
    ...changes,
  };
}
