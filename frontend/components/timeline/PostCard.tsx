import { useNavigation } from '@react-navigation/native';
import { memo, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePostReactions } from '../../hooks/timeline/usePostReactions';
import type { Schemas } from '../../services/api/types';
import { createExcerpt } from '../../utils/timeline/excerpt';
import { Card } from '../ui/Card';
import { StatusLabel } from '../ui/StatusLabel';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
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

type PostRowProps = Pick<PostCardProps, 'post' | 'showsUniversity'>;

/** A post in a list: its text is an excerpt that opens the post. */
export const PostRow = memo(function PostRow({ post, showsUniversity }: PostRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const excerpt = createExcerpt(post.text);
  const openPost = (): void => navigation.navigate('Post', { id: post.id });
  return (
    <PostCard post={post} showsUniversity={showsUniversity} onOpenComments={openPost}>
      <Touchable accessibilityHint={t('timeline.openPost')} onPress={openPost} className="-my-3 gap-1 py-3">
        <Text align="content">{excerpt}</Text>
        {excerpt !== post.text && (
          <Text variant="label" tone="link">
            {t('timeline.readMore')}
          </Text>
        )}
      </Touchable>
    </PostCard>
  );
});
