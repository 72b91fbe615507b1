import type { Schemas } from '../../services/api/types';
import { refreshQueries } from '../../services/queryRefresh';
import { RESYNC_EVENT } from '../../services/socket';
import { postKeys } from '../../services/timeline/postCache';
import { refreshPost } from '../../services/timeline/posts';
import { useSocketEvent } from '../useSocketEvent';

/** Shows a comment that the user is notified of while its post is open, where the notification raises no alert. */
export function useLiveComments(postId: string): void {
  useSocketEvent<Schemas['Notification']>('notification:new', ({ kind, targetId }) => {
    if (kind !== 'comment' || targetId !== postId) return;
    refreshQueries(postKeys.comments(postId));
    void refreshPost(postId);
  });
  useSocketEvent(RESYNC_EVENT, () => refreshQueries(postKeys.comments(postId)));
}
