import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Platform, TextInput } from 'react-native';
import { App } from '../app/App';
import { installDevice } from '../services/device';
import { phoneServices } from '../services/phone/phoneServices';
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
    createJpegPart: async (uri) => (await fetch(uri)).blob(),
    SheetTextInput: TextInput,
    sharer: browserSharer,
    notifier: fakeNotifier,
  });
  forwardOnlineEvents();
  registerRootComponent(BrowserApp);
} else {
  installDevice({
    ...phoneServices,
    apiUrl: getDevApiUrl(Constants.expoConfig?.hostUri ?? 'localhost:8081'),
    requestGoogleIdToken: chooseTestLogin,
  });
  registerRootComponent(App);
}
