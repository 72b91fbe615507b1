import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { isOffline$ } from '../stores/network';
import { getDevice } from './device';

/** Probes the API now, instead of at the next periodic check, which can be a minute away. */
export function recheckConnectivity(): void {
  // While offline NetInfo probes every few seconds, and a refresh would report the state as unknown.
  if (!isOffline$.peek()) void NetInfo.refresh();
}

/** Tracks whether the API is reachable and the app is in the foreground, until the returned function is called. */
export function watchConnectivity(): () => void {
  // NetInfo probes a Google address by default.
  NetInfo.configure({
    reachabilityUrl: `${getDevice().apiUrl}/healthz`,
    reachabilityMethod: 'GET',
    reachabilityHeaders: {},
    reachabilityTest: async (response) => response.ok,
    useNativeReachability: false,
  });
  const stopWatchingNetwork = NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    // Both are null until the first check, which does not mean offline.
    const isOffline = isConnected === false || isInternetReachable === false;
    isOffline$.set(isOffline);
    onlineManager.setOnline(!isOffline);
  });
  const appStateSubscription = AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active');
    if (state === 'active') void NetInfo.refresh();
  });
  return () => {
    stopWatchingNetwork();
    appStateSubscription.remove();
  };
}
