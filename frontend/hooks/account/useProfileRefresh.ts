import { useQuery } from '@tanstack/react-query';
import { refreshProfile } from '../../services/account/profile';
import { useUser } from '../../stores/session';

/** Refreshes the stored user at start, on return to the foreground and on reconnect. */
export function useProfileRefresh(): void {
  const user = useUser();
  useQuery({
    queryKey: ['me', user?.id],
    queryFn: refreshProfile,
    enabled: user !== null,
    meta: { isTransient: true },
  });
}
