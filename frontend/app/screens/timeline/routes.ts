import { PostScreen } from './PostScreen';
import { MyPostsScreen } from './MyPostsScreen';

export const timelineRoutes = {
  Post: { screen: PostScreen, linking: 'posts/:id' },
  MyPosts: { screen: MyPostsScreen, linking: 'my/posts' },
};
