import type { TextInput } from 'react-native';
import type { Notifier } from './notifications/notifier';

export type TokenStorage = {
  read(): Promise<string | null>;
  write(token: string): Promise<void>;
  remove(): Promise<void>;
};

export type Sharer = {
  shareText(text: string): Promise<void>;
  shareJsonFile(fileName: string, content: string): Promise<void>;
};

/** What an entry point hands to the app: the phone's real services, or the stand-ins of dev/ and tests/. */
export type DeviceServices = {
  apiUrl: string;
  tokenStorage: TokenStorage;
  /** Resolves to a Google ID token, or to null when the user cancels. Absent when the build has no Google client. */
  requestGoogleIdToken?: () => Promise<string | null>;
  applyLayoutDirection(isRtl: boolean): Promise<void>;
  /** Removes the data exports and the copies of picked photos. */
  removeCachedFiles(): void;
  /** Returns the multipart value for a JPEG file on the device. */
  createJpegPart(uri: string): Promise<Blob>;
  /** The text input that makes its sheet rise above the keyboard. */
  SheetTextInput: typeof TextInput;
  sharer: Sharer;
  notifier: Notifier;
};

let installedServices: DeviceServices | undefined;

export function installDevice(services: DeviceServices): void {
  installedServices = services;
}

export function getDevice(): DeviceServices {
  if (!installedServices) throw new Error('getDevice was called before the entry point called installDevice');
  return installedServices;
}
