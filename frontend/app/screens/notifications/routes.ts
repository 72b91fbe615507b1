import { NotificationsScreen } from './NotificationsScreen';

export const notificationsRoutes = {
  Notifications: { screen: NotificationsScreen, linking: 'notifications' },
};
