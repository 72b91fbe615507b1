import { CommonActions } from '@react-navigation/native';
import { i18n } from '../../locales/i18n';
import { isOffline$ } from '../../stores/network';
import { showToast } from '../../stores/overlays';
import { session$, startSession } from '../../stores/session';
import type { Schemas } from '../api/types';
import { navigationRef, resetToHome } from '../navigation';

const SIGN_IN_ROUTES = ['SignIn', 'VerifyCode'];
const ACCOUNT_ROUTES = [...SIGN_IN_ROUTES, 'Onboarding'];

/** What to do after sign-in and onboarding; with nothing to resume, the user lands on Home. */
let resumeAction: (() => void) | undefined;

export function isOnboarded(user: Schemas['User']): boolean {
  return user.displayName !== '' && user.universityId !== null;
}

export function openSignIn(actionToResume?: () => void): void {
  resumeAction = actionToResume;
  navigationRef.navigate('SignIn');
}

/** Runs action once there is a signed-in user, who may be offline or suspended. */
export function runSignedIn(action: () => void): void {
  if (session$.user.peek()) action();
  else openSignIn(action);
}

/** Starts a write: explains when offline or suspended, and resumes after any sign-in or onboarding that it needs. */
export function runAsStudent(action: () => void): void {
  const user = session$.user.peek();
  if (isOffline$.peek()) {
    showToast({ message: i18n.t('common.offline'), tone: 'error' });
  } else if (!user) {
    openSignIn(() => runAsStudent(action));
  } else if (user.status === 'suspended') {
    showToast({ message: i18n.t('common.suspended'), tone: 'error' });
  } else if (!isOnboarded(user)) {
    resumeAction = action;
    navigationRef.navigate('Onboarding');
  } else {
    action();
  }
}

/** Asks for sign-in after a 401. The same account returns to the screen that it was on. */
export function promptForSignIn(): void {
  if (!navigationRef.isReady() || session$.user.peek()) return;
  if (!SIGN_IN_ROUTES.includes(navigationRef.getCurrentRoute()?.name ?? '')) openSignIn(() => undefined);
}

export async function completeSignIn({ token, user, isDeletionCancelled }: Schemas['SignIn']): Promise<void> {
  const expiredAccountId = session$.expiredAccountId.peek();
  // The open screens can hold another account's text, so they close.
  if (expiredAccountId && expiredAccountId !== user.id) resumeAction = undefined;
  await startSession(token, user);
  if (isDeletionCancelled) showToast({ message: i18n.t('account.deletionCancelled'), tone: 'success' });

  if (isOnboarded(user) || user.status === 'suspended') return leaveAccountScreens();
  if (resumeAction) closeAccountScreens();
  else resetToHome();
  navigationRef.navigate('Onboarding');
}

export function leaveAccountScreens(): void {
  const action = resumeAction;
  resumeAction = undefined;
  if (!action) return resetToHome();
  closeAccountScreens();
  action();
}

/** Drops the action to resume when the user closes the account screens, until the returned function is called. */
export function watchAccountScreens(): () => void {
  const stopListening = navigationRef.addListener('state', () => {
    const routes = navigationRef.getRootState()?.routes ?? [];
    if (!routes.some((route) => ACCOUNT_ROUTES.includes(route.name))) resumeAction = undefined;
  });
  return () => {
    stopListening();
    resumeAction = undefined;
  };
}

function closeAccountScreens(): void {
  navigationRef.dispatch((state) => {
    const routes = state.routes.filter((route) => !ACCOUNT_ROUTES.includes(route.name));
    return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
  });
}
