import { useNavigation, useScrollToTop } from '@react-navigation/native';
import type { FlashListRef, ListRenderItemInfo } from '@shopify/flash-list';
import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useIsReadOnly } from '../../hooks/account/useIsReadOnly';
import { useScrollAnchor } from '../../hooks/timeline/useScrollAnchor';
import type { PagedQuery } from '../../hooks/usePagedQuery';
import { runAsStudent } from '../../services/account/access';
import type { Schemas } from '../../services/api/types';
import { enterAnimation } from '../../theme/motion';
import { EmptyState } from '../ui/EmptyState';
import { FloatingButton } from '../ui/FloatingButton';
import { PagedList } from '../ui/PagedList';
import { PostRow } from './PostRow';
import { PostsSkeleton } from './PostsSkeleton';

type Post = Schemas['Post'];

type PostListProps = {
  query: PagedQuery<Post>;
  emptyText: { title: string; message?: string };
  header?: ReactElement;
  /** Shown after the last post. */
  footer?: ReactElement;
  showsUniversity?: boolean;
  /** A post that fades in when the list mounts. */
  publishedPostId?: string;
};

/** A paged list of posts, with the button that opens the composer. */
export function PostList({
  query,
  emptyText,
  header,
  footer,
  showsUniversity = false,
  publishedPostId,
}: PostListProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isReadOnly = useIsReadOnly();
  const listRef = useRef<FlashListRef<Post>>(null);
  const recordScrollAnchor = useScrollAnchor(listRef, query.data);
  useScrollToTop(listRef);
  const isEmpty = query.data?.length === 0;
  const hasFailed = query.isError && !query.data;
  const composeAction = {
    onPress: (): void => runAsStudent(() => navigation.navigate('Composer')),
    isDisabled: isReadOnly,
  };

  function renderPost({ item }: ListRenderItemInfo<Post>): ReactElement {
    const row = <PostRow post={item} showsUniversity={showsUniversity} />;
    return item.id === publishedPostId ? <Animated.View entering={enterAnimation}>{row}</Animated.View> : row;
  }

  return (
    <View className="flex-1">
      <PagedList
        ref={listRef}
        query={query}
        keyExtractor={(post) => post.id}
        getItemType={(post) => (post.imageUrls.length > 0 ? 'images' : post.type)}
        renderItem={renderPost}
        ItemSeparatorComponent={PostSeparator}
        ListHeaderComponent={header}
        onScroll={recordScrollAnchor}
        skeleton={<PostsSkeleton />}
        empty={
          <EmptyState icon="chatbubbles" {...emptyText} action={{ label: t('timeline.writePost'), ...composeAction }} />
        }
        footer={isEmpty ? undefined : footer}
      />
      {/* Those two states have a button of their own, which this one would cover on a small phone. */}
      {!isEmpty && !hasFailed && <FloatingButton label={t('timeline.post')} {...composeAction} />}
    </View>
  );
}

function PostSeparator(): ReactElement {
  return <View className="h-3.5" />;
}
