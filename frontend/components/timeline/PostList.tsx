import { useNavigation } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import type { ReactElement, RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsReadOnly } from '../../hooks/account/useIsReadOnly';
import { useScrollAnchor } from '../../hooks/timeline/useScrollAnchor';
import type { PagedQuery } from '../../hooks/usePagedQuery';
import { runAsStudent } from '../../services/account/access';
import type { Schemas } from '../../services/api/types';
import { EmptyState } from '../ui/EmptyState';
import { FloatingButton } from '../ui/FloatingButton';
import { PagedList } from '../ui/PagedList';
import { StatusLabel } from '../ui/StatusLabel';
import { PostRow } from './PostCard';
import { PostsSkeleton } from './PostsSkeleton';

type Post = Schemas['Post'];

type PostListProps = {
  listRef: RefObject<FlashListRef<Post> | null>;
  query: PagedQuery<Post>;
  emptyText: { title: string; message?: string };
  header?: ReactElement;
  showsUniversity?: boolean;
};

/** A paged list of posts, with the button that opens the composer. */
export function PostList({ listRef, query, emptyText, header, showsUniversity = false }: PostListProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isReadOnly = useIsReadOnly();
  const recordScrollAnchor = useScrollAnchor(listRef);
  const isEmpty = query.data?.length === 0;
  const composeAction = {
    onPress: (): void => runAsStudent(() => navigation.navigate('Composer')),
    isDisabled: isReadOnly,
  };

  return (
    <View className="flex-1">
      <PagedList
        ref={listRef}
        query={query}
        keyExtractor={(post) => post.id}
        getItemType={(post) => (post.imageUrls.length > 0 ? 'images' : post.type)}
        renderItem={({ item }) => <PostRow post={item} showsUniversity={showsUniversity} />}
        ItemSeparatorComponent={PostSeparator}
        ListHeaderComponent={header}
        onScroll={recordScrollAnchor}
        skeleton={<PostsSkeleton />}
        empty={
          <EmptyState icon="chatbubbles" {...emptyText} action={{ label: t('timeline.writePost'), ...composeAction }} />
        }
        footer={isEmpty ? undefined : <EndOfPosts />}
      />
      {!isEmpty && <FloatingButton label={t('timeline.post')} {...composeAction} />}
    </View>
  );
}

function PostSeparator(): ReactElement {
  return <View className="h-3.5" />;
}

function EndOfPosts(): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="items-center pt-6">
      <StatusLabel icon="checkmark-circle-outline" label={t('timeline.caughtUp')} />
    </View>
  );
}
