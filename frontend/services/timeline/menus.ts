import { i18n } from '../../locales/i18n';
import { askConfirmation, type MenuAction, showMenu, showToast } from '../../stores/overlays';
import { session$ } from '../../stores/session';
import { createExcerpt } from '../../utils/timeline/excerpt';
import { runAsStudent } from '../account/access';
import { showError } from '../api/errors';
import type { Schemas } from '../api/types';
import { confirmBlock } from '../moderation/blocks';
import { openReportSheet } from '../moderation/report';
import { shareLink } from '../shareLink';
import { deleteComment } from './comments';
import { deletePost } from './posts';

type Post = Schemas['Post'];
type Comment = Schemas['Comment'];

export function sharePost(post: Post): void {
  shareLink(createExcerpt(post.text), `posts/${post.id}`);
}

export function showPostMenu(post: Post, onDeleted?: () => void): void {
  const deleteAction = buildDeleteAction(
    i18n.t('timeline.deletePost.title'),
    i18n.t('timeline.deletePost.message'),
    async () => {
      await deletePost(post.id);
      onDeleted?.();
      showToast({ message: i18n.t('timeline.deletePost.success'), tone: 'success' });
    },
  );
  showMenu({ title: post.authorName, actions: isOwnItem(post) ? [deleteAction] : buildReaderActions('post', post) });
}

export function showCommentMenu(comment: Comment): void {
  const deleteAction = buildDeleteAction(
    i18n.t('timeline.comments.deleteTitle'),
    i18n.t('timeline.comments.deleteMessage'),
    () => deleteComment(comment),
  );
  const actions = isOwnItem(comment) ? [deleteAction] : buildReaderActions('comment', comment);
  showMenu({ title: comment.authorName, actions });
}

function isOwnItem(item: Post | Comment): boolean {
  return item.authorId === session$.user.peek()?.id;
}

function buildDeleteAction(title: string, message: string, deleteItem: () => Promise<void>): MenuAction {
  const label = i18n.t('common.delete');
  async function confirmAndDelete(): Promise<void> {
    if (await askConfirmation({ title, message, confirmLabel: label, isDestructive: true })) await deleteItem();
  }
  return {
    label,
    icon: 'trash-outline',
    isDestructive: true,
    onPress: () => runAsStudent(() => void confirmAndDelete().catch(showError)),
  };
}

function buildReaderActions(targetType: 'post' | 'comment', item: Post | Comment): MenuAction[] {
  const author = { id: item.authorId, displayName: item.authorName };
  return [
    {
      label: i18n.t('timeline.report'),
      icon: 'flag-outline',
      onPress: () => openReportSheet({ targetType, targetId: item.id, author }),
    },
    {
      label: i18n.t('timeline.blockAuthor', { name: item.authorName }),
      icon: 'ban-outline',
      isDestructive: true,
      onPress: () => confirmBlock(author),
    },
  ];
}
