import type { FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PostList } from '../../../components/timeline/PostList';
import { Header } from '../../../components/ui/Header';
import { Screen } from '../../../components/ui/Screen';
import { useMyPosts } from '../../../hooks/timeline/usePostQueries';
import type { Schemas } from '../../../services/api/types';

export function MyPostsScreen(): ReactElement {
  const { t } = useTranslation();
  const posts = useMyPosts();
  const listRef = useRef<FlashListRef<Schemas['Post']>>(null);
  return (
    <Screen header={<Header title={t('timeline.myPosts')} />} savedAt={posts.dataUpdatedAt}>
      <PostList
        listRef={listRef}
        query={posts}
        header={<View className="h-2" />}
        emptyText={{ title: t('timeline.myPostsEmpty'), message: t('timeline.myPostsEmptyHint') }}
      />
    </Screen>
  );
}
