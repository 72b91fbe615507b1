import { randomUUID } from 'expo-crypto';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { useEffect, useEffectEvent, useState } from 'react';
import { i18n } from '../../locales/i18n';
import { ApiError, getErrorMessage } from '../../services/api/errors';
import { compressPhoto } from '../../services/uploads/compressPhoto';
import { uploadPhoto } from '../../services/uploads/uploadPhoto';

/** A picked photo that is not on the server yet. */
export type PendingPhoto = { id: string; uri: string; progress: number; errorMessage?: string };

type PhotoUploadsOptions = {
  /** The finished uploads. The form owns them, so that its draft keeps them. */
  urls: string[];
  maxCount: number;
  onChange: (urls: string[]) => void;
};

export type PhotoUploads = {
  urls: string[];
  maxCount: number;
  pendingPhotos: PendingPhoto[];
  /** True while a photo is uploading or has failed; submitting then would lose it. */
  hasPending: boolean;
  isAccessDenied: boolean;
  pickPhotos: () => Promise<void>;
  retryPhoto: (id: string) => void;
  removePendingPhoto: (id: string) => void;
  clearPendingPhotos: () => void;
  removeUrl: (url: string) => void;
};

/** Picks, compresses and uploads photos one at a time, which keeps their order and bounds memory. */
export function usePhotoUploads({ urls, maxCount, onChange }: PhotoUploadsOptions): PhotoUploads {
  const [pendingPhotos, setPendingPhotos] = useState<PendingPhoto[]>([]);
  const [isAccessDenied, setIsAccessDenied] = useState(false);

  function updatePhoto(id: string, changes: Partial<PendingPhoto>): void {
    setPendingPhotos((photos) => photos.map((photo) => (photo.id === id ? { ...photo, ...changes } : photo)));
  }

  function removePendingPhoto(id: string): void {
    setPendingPhotos((photos) => photos.filter((photo) => photo.id !== id));
  }

  function retryPhoto(id: string): void {
    // It moves to the end of the queue, so that it does not interrupt the upload in progress.
    setPendingPhotos((photos) => [
      ...photos.filter((photo) => photo.id !== id),
      ...photos.filter((photo) => photo.id === id).map(({ uri }) => ({ id, uri, progress: 0 })),
    ]);
  }

  async function pickPhotos(): Promise<void> {
    const freeCount = maxCount - urls.length - pendingPhotos.length;
    // The system picker needs no permission; it fails only where the phone restricts photo access.
    const result = await launchImageLibraryAsync({ allowsMultipleSelection: true, selectionLimit: freeCount }).catch(
      () => undefined,
    );
    setIsAccessDenied(result === undefined);
    const picked = (result?.assets ?? [])
      .slice(0, freeCount)
      .map(({ uri }) => ({ id: randomUUID(), uri, progress: 0 }));
    setPendingPhotos((photos) => [...photos, ...picked]);
  }

  const finishUpload = useEffectEvent((id: string, url: string) => {
    removePendingPhoto(id);
    onChange([...urls, url]);
  });

  const { id: activeId, uri: activeUri } = pendingPhotos.find((photo) => !photo.errorMessage) ?? {};
  useEffect(() => {
    if (!activeId || !activeUri) return;
    const controller = new AbortController();
    const { signal } = controller;
    const onProgress = (progress: number): void => updatePhoto(activeId, { progress });
    compressPhoto(activeUri)
      .then((uri) => uploadPhoto(uri, { idempotencyKey: activeId, signal, onProgress }))
      .then((url) => signal.aborted || finishUpload(activeId, url))
      .catch((error: unknown) => signal.aborted || updatePhoto(activeId, { errorMessage: describeFailure(error) }));
    return () => controller.abort();
  }, [activeId, activeUri]);

  return {
    urls,
    maxCount,
    pendingPhotos,
    hasPending: pendingPhotos.length > 0,
    isAccessDenied,
    pickPhotos,
    retryPhoto,
    removePendingPhoto,
    clearPendingPhotos: () => setPendingPhotos([]),
    removeUrl: (removedUrl) => onChange(urls.filter((url) => url !== removedUrl)),
  };
}

function describeFailure(error: unknown): string {
  return error instanceof ApiError ? getErrorMessage(error) : i18n.t('uploads.errors.unsupported_image');
}
