import { useSelector } from '@legendapp/state/react';
import { isOffline$ } from '../../stores/network';
import { session$ } from '../../stores/session';

/** Reports whether writes are unavailable, because the phone is offline or the account is suspended. */
export function useIsReadOnly(): boolean {
  return useSelector(() => isOffline$.get() || session$.user.get()?.status === 'suspended');
}
