import type { Schemas } from '../../../services/api/types';
import { type Account, callApi, createStudent } from './accounts';

export async function commentOnNewPost(author: Account, commenterName: string, text: string) {
  const [post, commenter] = await Promise.all([
    callApi<Schemas['Post']>(author, 'POST', '/posts', { type: 'update', text: 'Does anyone have notes for week 6?' }),
    createStudent({ displayName: commenterName }),
  ]);
  await callApi(commenter, 'POST', `/posts/${post.id}/comments`, { text });
}
