import { WriteReviewScreen } from './WriteReviewScreen';
import { MyReviewsScreen } from './MyReviewsScreen';

export const reviewsRoutes = {
  WriteReview: { screen: WriteReviewScreen, linking: 'review/:targetType/:targetId' },
  MyReviews: { screen: MyReviewsScreen, linking: 'my/reviews' },
};
