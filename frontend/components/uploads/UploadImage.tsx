import { useSelector } from '@legendapp/state/react';
import { Image, type ImageProps, type ImageSource } from 'expo-image';
import { type ReactElement, useMemo } from 'react';
import { getDevice } from '../../services/device';
import { session$ } from '../../stores/session';

const FADE_MS = 200;

/** The server gives the photos of a hidden item only to its author and to moderators, so the request has the token. */
function useUploadSource(path: string): ImageSource {
  const token = useSelector(session$.token);
  return useMemo(() => {
    const uri = getDevice().apiUrl + path;
    return { uri, cacheKey: uri, headers: token ? { Authorization: `Bearer ${token}` } : undefined };
  }, [path, token]);
}

type UploadImageProps = Omit<ImageProps, 'source'> & { url: string; isThumbnail?: boolean };

/** An uploaded image. At full size it shows the cached thumbnail while it loads. Label its pressable parent. */
export function UploadImage({
  url,
  isThumbnail = false,
  contentFit = 'cover',
  ...props
}: UploadImageProps): ReactElement {
  const fullSize = useUploadSource(url);
  const thumbnail = useUploadSource(`${url}/thumbnail`);
  return (
    <Image
      source={isThumbnail ? thumbnail : fullSize}
      placeholder={isThumbnail ? undefined : thumbnail}
      contentFit={contentFit}
      placeholderContentFit={contentFit}
      recyclingKey={url}
      transition={FADE_MS}
      accessibilityLabel=""
      {...props}
    />
  );
}
