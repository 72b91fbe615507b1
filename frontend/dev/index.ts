import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { App } from '../app/App';
import { installDevice } from '../services/device';
import { removePhoneCachedFiles } from '../services/phone/cachedFiles';
import { applyPhoneLayoutDirection } from '../services/phone/layoutDirection';
import { phoneNotifier } from '../services/phone/notifier';
import { phoneSharer } from '../services/phone/sharer';
import { secureTokenStorage } from '../services/phone/tokenStorage';
import { browserSharer, browserTokenStorage, forwardOnlineEvents } from './fakes/browser';
import { BrowserApp } from './fakes/BrowserApp';
import { chooseTestLogin } from './fakes/google';
import { fakeNotifier } from './fakes/notifier';

/** The dev API listens on the machine that serves the bundle, one port below it. */
function getDevApiUrl(bundleHost: string): string {
  const { hostname, port } = new URL(`http://${bundleHost}`);
  return `http://${hostname}:${Number(port) - 1}`;
}

if (Platform.OS === 'web') {
  installDevice({
    apiUrl: getDevApiUrl(window.location.host),
    tokenStorage: browserTokenStorage,
    requestGoogleIdToken: chooseTestLogin,
    applyLayoutDirection: () => Promise.resolve(),
    removeCachedFiles: () => undefined,
    sharer: browserSharer,
    notifier: fakeNotifier,
  });
  forwardOnlineEvents();
  registerRootComponent(BrowserApp);
} else {
  installDevice({
    apiUrl: getDevApiUrl(Constants.expoConfig?.hostUri ?? 'localhost:8081'),
    tokenStorage: secureTokenStorage,
    requestGoogleIdToken: chooseTestLogin,
    applyLayoutDirection: applyPhoneLayoutDirection,
    removeCachedFiles: removePhoneCachedFiles,
    sharer: phoneSharer,
    notifier: phoneNotifier,
  });
  registerRootComponent(App);
}
