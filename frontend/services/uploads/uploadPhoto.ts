import { api } from '../api/client';
import { getDevice } from '../device';

const UPLOAD_TIMEOUT_MS = 90_000;

type UploadOptions = { idempotencyKey: string; signal: AbortSignal; onProgress: (fraction: number) => void };

/** Uploads a compressed photo and returns its server-relative URL. */
export async function uploadPhoto(uri: string, { idempotencyKey, signal, onProgress }: UploadOptions): Promise<string> {
  const body = new FormData();
  body.append('file', await getDevice().createJpegPart(uri));
  const { url } = await api.post('/uploads', {
    body,
    idempotencyKey,
    signal,
    timeoutMs: UPLOAD_TIMEOUT_MS,
    onUploadProgress: ({ progress = 0 }) => onProgress(progress),
  });
  return url;
}
