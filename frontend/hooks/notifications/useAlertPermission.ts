import { useQuery } from '@tanstack/react-query';
import { getDevice } from '../../services/device';
import type { AlertPermission } from '../../services/notifications/notifier';
import { queryClient } from '../../services/queryClient';

const PERMISSION_KEY = ['alert-permission'];

/** Returns the system's permission, read again whenever the app comes to the foreground. */
export function useAlertPermission(): AlertPermission | undefined {
  return useQuery({
    queryKey: PERMISSION_KEY,
    queryFn: () => getDevice().notifier.getPermission(),
    networkMode: 'always',
    staleTime: 0,
    meta: { isTransient: true },
  }).data;
}

export async function requestAlertPermission(): Promise<void> {
  await getDevice().notifier.requestPermission();
  await queryClient.invalidateQueries({ queryKey: PERMISSION_KEY });
}
