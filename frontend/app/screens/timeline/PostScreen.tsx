import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CommentForm } from '../../../components/timeline/CommentForm';
import { CommentRow } from '../../../components/timeline/CommentRow';
import { PostCard } from '../../../components/timeline/PostCard';
import { PostsSkeleton } from '../../../components/timeline/PostsSkeleton';
import { EmptyState } from '../../../components/ui/EmptyState';
import { Header } from '../../../components/ui/Header';
import { PagedList } from '../../../components/ui/PagedList';
import { isRemoved, QueryFallback } from '../../../components/ui/QueryFallback';
import { Screen } from '../../../components/ui/Screen';
import { ScrollScreen } from '../../../components/ui/ScrollScreen';
import { SectionHeader } from '../../../components/ui/SectionHeader';
import { RowsSkeleton } from '../../../components/ui/Skeleton';
import { Text } from '../../../components/ui/Text';
import { useLiveComments } from '../../../hooks/timeline/useLiveComments';
import { useComments, usePost } from '../../../hooks/timeline/usePostQueries';
import type { Schemas } from '../../../services/api/types';
import { showToast } from '../../../stores/overlays';

export function PostScreen({ route }: StaticScreenProps<{ id: string }>): ReactElement {
  const { id } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const postQuery = usePost(id);
  const comments = useComments(id);
  useLiveComments(id);
  const listRef = useRef<FlashListRef<Schemas['Comment']>>(null);
  const post = postQuery.data;
  const header = <Header title={t('timeline.postTitle')} />;

  if (!post || isRemoved(postQuery)) {
    return (
      <ScrollScreen header={header}>
        <QueryFallback query={postQuery} skeleton={<PostsSkeleton postCount={1} />} />
      </ScrollScreen>
    );
  }

  function revealSentComment(): void {
    if (comments.hasNextPage) showToast({ message: t('timeline.comments.sent'), tone: 'success' });
    else requestAnimationFrame(() => listRef.current?.scrollToEnd({ animated: true }));
  }

  function scrollToComments(): void {
    listRef.current?.scrollToOffset({ offset: listRef.current.getFirstItemOffset(), animated: true });
  }

  function closeScreen(): void {
    if (navigation.isFocused()) navigation.goBack();
  }

  const isVisible = post.status === 'visible';
  const emptyHint = isVisible ? t('timeline.comments.emptyHint') : undefined;
  return (
    <Screen
      header={header}
      savedAt={postQuery.dataUpdatedAt}
      footer={isVisible && <CommentForm key={id} postId={id} onSent={revealSentComment} />}
    >
      <PagedList
        ref={listRef}
        query={comments}
        onRefresh={postQuery.refetch}
        keyExtractor={(comment) => comment.id}
        renderItem={({ item }) => <CommentRow comment={item} />}
        contentContainerStyle={{ paddingBottom: 16 }}
        skeleton={<RowsSkeleton rowCount={3} />}
        empty={<EmptyState icon="chatbubble" title={t('timeline.comments.empty')} message={emptyHint} />}
        ListHeaderComponent={
          <View className="gap-5 pb-3 pt-2">
            <PostCard post={post} showsUniversity onOpenComments={scrollToComments} onDeleted={closeScreen}>
              <Text selectable align="content">
                {post.text}
              </Text>
            </PostCard>
            {comments.data?.length !== 0 && <SectionHeader title={t('timeline.comments.title')} />}
          </View>
        }
      />
    </Screen>
  );
}
