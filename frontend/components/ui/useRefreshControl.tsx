import { type ReactElement, useState } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useIsOffline } from '../../stores/network';
import { useTheme } from '../../theme/ThemeProvider';

/** Returns a pull-to-refresh control that spins for the user's pull only, not for background refetches. */
export function useRefreshControl(refresh: () => Promise<unknown>): ReactElement<RefreshControlProps> {
  const { colors } = useTheme();
  const isOffline = useIsOffline();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh(): Promise<void> {
    if (isOffline) return;
    setIsRefreshing(true);
    await refresh().finally(() => setIsRefreshing(false));
  }

  return (
    <RefreshControl
      // A refetch that loses the connection stays pending until it returns.
      refreshing={isRefreshing && !isOffline}
      onRefresh={handleRefresh}
      tintColor={colors.link}
      colors={[colors.link]}
      progressBackgroundColor={colors.surface}
    />
  );
}
