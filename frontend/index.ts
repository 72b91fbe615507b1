import { registerRootComponent } from 'expo';
import { App } from './app/App';
import { getApiUrl, googleIosClientId, googleWebClientId } from './config/environment';
import { installDevice } from './services/device';
import { removePhoneCachedFiles } from './services/phone/cachedFiles';
import { createGoogleIdTokenRequest } from './services/phone/google';
import { applyPhoneLayoutDirection } from './services/phone/layoutDirection';
import { phoneNotifier } from './services/phone/notifier';
import { phoneSharer } from './services/phone/sharer';
import { secureTokenStorage } from './services/phone/tokenStorage';

installDevice({
  apiUrl: getApiUrl(),
  tokenStorage: secureTokenStorage,
  requestGoogleIdToken: googleWebClientId
    ? createGoogleIdTokenRequest(googleWebClientId, googleIosClientId)
    : undefined,
  applyLayoutDirection: applyPhoneLayoutDirection,
  removeCachedFiles: removePhoneCachedFiles,
  sharer: phoneSharer,
  notifier: phoneNotifier,
});

registerRootComponent(App);
