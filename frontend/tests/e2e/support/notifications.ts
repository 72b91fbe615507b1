import { type Account, callApi, createStudent } from './accounts';
import { createPost } from './posts';

export async function commentOnNewPost(author: Account, commenterName: string, text: string) {
  const [post, commenter] = await Promise.all([
    createPost(author, { text: 'Does anyone have notes for week 6?' }),
    createStudent({ displayName: commenterName }),
  ]);
  await callApi(commenter, 'POST', `/posts/${post.id}/comments`, { text });
}
