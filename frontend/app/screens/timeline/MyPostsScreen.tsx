import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PostList } from '../../../components/timeline/PostList';
import { Header } from '../../../components/ui/Header';
import { Screen } from '../../../components/ui/Screen';
import { useMyPosts } from '../../../hooks/timeline/usePostQueries';

export function MyPostsScreen(): ReactElement {
  const { t } = useTranslation();
  const posts = useMyPosts();
  return (
    <Screen header={<Header title={t('timeline.myPosts')} />} savedAt={posts.dataUpdatedAt}>
      <PostList
        query={posts}
        header={<View className="h-2" />}
        emptyText={{ title: t('timeline.myPostsEmpty'), message: t('timeline.myPostsEmptyHint') }}
      />
    </Screen>
  );
}
