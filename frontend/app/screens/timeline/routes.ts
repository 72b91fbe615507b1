import { formOptions } from '../../navigation/options';
import { ImageViewerScreen } from '../uploads/ImageViewerScreen';
import { ComposerScreen } from './ComposerScreen';
import { MyPostsScreen } from './MyPostsScreen';
import { PostScreen } from './PostScreen';

export const timelineRoutes = {
  Post: { screen: PostScreen, linking: 'posts/:id' },
  MyPosts: { screen: MyPostsScreen, linking: 'my/posts' },
  Composer: { screen: ComposerScreen, options: formOptions, linking: 'compose' },
  ImageViewer: { screen: ImageViewerScreen, options: { animation: 'fade' as const } },
};
