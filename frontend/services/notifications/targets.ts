import { StackActions } from '@react-navigation/native';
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
  if (targetType === 'user') return navigationRef.navigate('Tabs', { screen: 'Profile' }, { pop: true });
  const { name, params } = navigationRef.getCurrentRoute() ?? {};
  const routeName = TARGET_ROUTES[targetType];
  if (name === routeName && params && 'id' in params && params.id === targetId) return;
  // `navigate` would reuse an open screen of the same route, such as another chat, and Back would skip that one.
  navigationRef.dispatch(StackActions.push(routeName, { id: targetId }));
}

/** Returns the ID of the chat or post that the user is looking at. */
export function getVisibleTargetId(): string | undefined {
  if (AppState.currentState === 'background' || !navigationRef.isReady()) return undefined;
  const route = navigationRef.getCurrentRoute();
  return route?.name === 'Chat' || route?.name === 'Post' ? route.params.id : undefined;
}
