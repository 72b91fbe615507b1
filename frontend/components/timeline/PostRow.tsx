import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../services/api/types';
import { createExcerpt } from '../../utils/timeline/excerpt';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { PostCard } from './PostCard';

type PostRowProps = { post: Schemas['Post']; showsUniversity: boolean };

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
