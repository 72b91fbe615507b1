import { AppState } from 'react-native';
import { navigationRef } from '../navigation';
import type { NotificationTarget } from './notifier';

const TARGET_ROUTES = {
  chat: 'Chat',
  post: 'Post',
  listing: 'Listing',
  university: 'University',
  professor: 'Professor',
  course: 'Course',
} as const;

export function openTarget({ targetType, targetId }: NotificationTarget): void {
  if (targetType === 'user') navigationRef.navigate('Tabs', { screen: 'Profile' }, { pop: true });
  else navigationRef.navigate(TARGET_ROUTES[targetType], { id: targetId });
}

/** Returns the ID of the chat or post that the user is looking at. */
export function getVisibleTargetId(): string | undefined {
  if (AppState.currentState === 'background' || !navigationRef.isReady()) return undefined;
  const route = navigationRef.getCurrentRoute();
  return route?.name === 'Chat' || route?.name === 'Post' ? route.params.id : undefined;
}
