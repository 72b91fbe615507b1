import { Image } from 'expo-image';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PendingPhoto } from '../../hooks/uploads/usePhotoUploads';
import { MAX_COMPACT_FONT_SCALE } from '../../theme/typography';
import { Icon } from '../ui/Icon';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

export const TILE_CLASS = 'h-24 w-24 overflow-hidden rounded-button bg-surface';

type PhotoTileProps = PropsWithChildren<{ position: number; onRemove: () => void }>;

export function PhotoTile({ position, onRemove, children }: PhotoTileProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className={TILE_CLASS}>
      {children}
      <Touchable
        aria-label={t('uploads.removePhoto', { position })}
        onPress={() => onRemove()}
        className="absolute end-0 top-0 h-11 w-11 items-end p-1.5"
      >
        <View className="h-6 w-6 items-center justify-center rounded-full bg-black/70">
          <Icon name="close" size={16} tone="onAccent" />
        </View>
      </Touchable>
    </View>
  );
}

type PendingPreviewProps = { photo: PendingPhoto; position: number; onRetry: () => void };

/** The local photo under its progress, or under a retry button after a failure. */
export function PendingPreview({ photo, position, onRetry }: PendingPreviewProps): ReactElement {
  const { t } = useTranslation();
  const percent = Math.round(photo.progress * 100);
  return (
    <>
      <Image source={photo.uri} accessibilityLabel="" style={StyleSheet.absoluteFill} />
      {photo.errorMessage ? (
        <Touchable
          aria-label={t('uploads.retryPhoto', { position })}
          onPress={() => onRetry()}
          className="flex-1 items-center justify-end bg-black/70 pb-4"
        >
          <Icon name="refresh" size={24} tone="onAccent" />
          <Text variant="small" tone="onAccent" align="center" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
            {t('common.retry')}
          </Text>
        </Touchable>
      ) : (
        <View
          accessible
          role="progressbar"
          aria-label={t('uploads.uploadingPhoto', { position })}
          aria-valuenow={percent}
          className="flex-1 justify-end gap-1 bg-black/60 p-3"
        >
          <Text variant="small" tone="onAccent">{`${percent}%`}</Text>
          <ProgressBar fraction={photo.progress} tone="link" className="h-1.5 rounded-full" />
        </View>
      )}
    </>
  );
}
