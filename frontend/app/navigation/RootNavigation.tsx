import { createStaticNavigation } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { AppShell } from '../AppShell';
import { accountRoutes } from '../screens/account/routes';
import { catalogRoutes } from '../screens/catalog/routes';
import { chatRoutes } from '../screens/chat/routes';
import { gpaRoutes } from '../screens/gpa/routes';
import { marketRoutes } from '../screens/market/routes';
import { moderationRoutes } from '../screens/moderation/routes';
import { notificationsRoutes } from '../screens/notifications/routes';
import { profileRoutes } from '../screens/profile/routes';
import { ratingsRoutes } from '../screens/ratings/routes';
import { reviewsRoutes } from '../screens/reviews/routes';
import { timelineRoutes } from '../screens/timeline/routes';
import { Tabs } from './Tabs';

const RootStack = createNativeStackNavigator({
  initialRouteName: 'Tabs',
  layout: ({ children }) => <AppShell>{children}</AppShell>,
  screenOptions: { headerShown: false },
  screens: {
    Tabs: { screen: Tabs },
    ...accountRoutes,
    ...catalogRoutes,
    ...chatRoutes,
    ...gpaRoutes,
    ...marketRoutes,
    ...moderationRoutes,
    ...notificationsRoutes,
    ...profileRoutes,
    ...ratingsRoutes,
    ...reviewsRoutes,
    ...timelineRoutes,
  },
});

type RootStackType = typeof RootStack;

declare module '@react-navigation/core' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging needs an interface.
  interface RootNavigator extends RootStackType {}
}

export const RootNavigation = createStaticNavigation(RootStack);
