import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePostReactions } from '../../hooks/timeline/usePostReactions';
import type { Schemas } from '../../services/api/types';
import { Card } from '../ui/Card';
import { StatusLabel } from '../ui/StatusLabel';
import { Poll } from './Poll';
import { PostActions } from './PostActions';
import { PostHeader } from './PostHeader';
import { PostImages } from './PostImages';
import { PostLink } from './PostLink';

type PostCardProps = PropsWithChildren<{
  post: Schemas['Post'];
  showsUniversity: boolean;
  onOpenComments: () => void;
  onDeleted?: () => void;
}>;

/** A post around its text, which is the children. */
export function PostCard({ post, showsUniversity, onOpenComments, onDeleted, children }: PostCardProps): ReactElement {
  const { t } = useTranslation();
  const { shownPost, toggleLike, castVote } = usePostReactions(post);
  return (
    <Card role="article">
      <PostHeader post={post} showsUniversity={showsUniversity} onDeleted={onDeleted} />
      {children}
      {post.imageUrls.length > 0 && <PostImages urls={post.imageUrls} />}
      {post.link && <PostLink link={post.link} />}
      {/* The key keeps a recycled row from animating from another poll's bars. */}
      {post.pollClosesAt && <Poll key={post.id} post={shownPost} closesAt={post.pollClosesAt} onVote={castVote} />}
      {post.status === 'hidden' ? (
        <StatusLabel icon="eye-off-outline" label={t('timeline.hiddenPost')} tone="warning" />
      ) : (
        <PostActions post={shownPost} onToggleLike={toggleLike} onOpenComments={onOpenComments} />
      )}
    </Card>
  );
}
