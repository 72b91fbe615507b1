import { Platform } from 'react-native';
import { api } from '../api/client';
import { getDevice } from '../device';

const UPLOAD_TIMEOUT_MS = 90_000;

type UploadOptions = { idempotencyKey: string; signal: AbortSignal; onProgress: (fraction: number) => void };

/** Uploads a compressed photo and returns its server-relative URL. */
export async function uploadPhoto(uri: string, { idempotencyKey, signal, onProgress }: UploadOptions): Promise<string> {
  const body = new FormData();
  body.append('file', await createFilePart(uri));
  const { url } = await api.post('/uploads', {
    body,
    idempotencyKey,
    signal,
    timeoutMs: UPLOAD_TIMEOUT_MS,
    onUploadProgress: ({ progress = 0 }) => onProgress(progress),
  });
  return url;
}

/** React Native streams a file from its URI; a browser needs the bytes. */
async function createFilePart(uri: string): Promise<Blob> {
  if (Platform.OS === 'web') return (await fetch(uri)).blob();
  return { uri, name: 'photo.jpg', type: 'image/jpeg' } as unknown as Blob;
}

export function resolveUploadUrl(url: string, isThumbnail: boolean): string {
  return `${getDevice().apiUrl}${url}${isThumbnail ? '/thumbnail' : ''}`;
}
