import { registerRootComponent } from 'expo';
import { App } from './app/App';
import { getApiUrl, googleIosClientId, googleWebClientId } from './config/environment';
import { installDevice } from './services/device';
import { createGoogleIdTokenRequest } from './services/phone/google';
import { phoneServices } from './services/phone/phoneServices';

installDevice({
  ...phoneServices,
  apiUrl: getApiUrl(),
  requestGoogleIdToken: googleWebClientId
    ? createGoogleIdTokenRequest(googleWebClientId, googleIosClientId)
    : undefined,
});

registerRootComponent(App);
