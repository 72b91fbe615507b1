import { observable } from '@legendapp/state';
import { useSelector } from '@legendapp/state/react';

export const isOffline$ = observable(false);

export function useIsOffline(): boolean {
  return useSelector(isOffline$);
}
