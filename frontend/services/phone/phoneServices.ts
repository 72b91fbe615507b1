import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import type { TextInput } from 'react-native';
import type { DeviceServices } from '../device';
import { removePhoneCachedFiles } from './cachedFiles';
import { applyPhoneLayoutDirection } from './layoutDirection';
import { phoneNotifier } from './notifier';
import { phoneSharer } from './sharer';
import { secureTokenStorage } from './tokenStorage';

/** The phone's services that need no build setting. */
export const phoneServices: Omit<DeviceServices, 'apiUrl' | 'requestGoogleIdToken'> = {
  tokenStorage: secureTokenStorage,
  applyLayoutDirection: applyPhoneLayoutDirection,
  removeCachedFiles: removePhoneCachedFiles,
  // React Native's FormData streams a file from its URI.
  createJpegPart: async (uri) => ({ uri, name: 'photo.jpg', type: 'image/jpeg' }) as unknown as Blob,
  SheetTextInput: BottomSheetTextInput as unknown as typeof TextInput,
  sharer: phoneSharer,
  notifier: phoneNotifier,
};
