import { formOptions } from '../../navigation/options';
import { MyReviewsScreen } from './MyReviewsScreen';
import { WriteReviewScreen } from './WriteReviewScreen';

export const reviewsRoutes = {
  WriteReview: {
    screen: WriteReviewScreen,
    options: formOptions,
    linking: 'review/:targetType(university|professor|course)/:targetId',
  },
  MyReviews: { screen: MyReviewsScreen, linking: 'my/reviews' },
};
