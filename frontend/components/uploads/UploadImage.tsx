import { Image, type ImageProps } from 'expo-image';
import type { ReactElement } from 'react';
import { resolveUploadUrl } from '../../services/uploads/uploadPhoto';

const FADE_MS = 200;

type UploadImageProps = Omit<ImageProps, 'source'> & { url: string; isThumbnail?: boolean };

/** An uploaded image. At full size it shows the cached thumbnail while it loads. Label its pressable parent. */
export function UploadImage({
  url,
  isThumbnail = false,
  contentFit = 'cover',
  ...props
}: UploadImageProps): ReactElement {
  return (
    <Image
      source={resolveUploadUrl(url, isThumbnail)}
      placeholder={isThumbnail ? undefined : { uri: resolveUploadUrl(url, true) }}
      contentFit={contentFit}
      placeholderContentFit={contentFit}
      recyclingKey={url}
      transition={FADE_MS}
      accessibilityLabel=""
      {...props}
    />
  );
}
