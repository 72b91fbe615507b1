import { useNavigation } from '@react-navigation/native';
import { openSettings } from 'expo-linking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PhotoUploads } from '../../hooks/uploads/usePhotoUploads';
import { MAX_COMPACT_FONT_SCALE } from '../../theme/typography';
import { Button } from '../ui/Button';
import { Field } from '../ui/Field';
import { Icon } from '../ui/Icon';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { PendingPreview, PhotoTile, TILE_CLASS } from './PhotoTile';
import { UploadImage } from './UploadImage';

type PhotoFieldProps = { label: string; hint?: string; uploads: PhotoUploads };

export function PhotoField({ label, hint, uploads }: PhotoFieldProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { urls, pendingPhotos, maxCount } = uploads;
  const photoCount = urls.length + pendingPhotos.length;
  const reason = pendingPhotos.find((photo) => photo.errorMessage)?.errorMessage;

  return (
    <Field
      label={label}
      hint={uploads.hasPending ? t('uploads.uploading') : hint}
      error={reason && t('uploads.failed', { reason })}
      counter={`${photoCount} / ${maxCount}`}
    >
      <View className="flex-row flex-wrap gap-2.5">
        {urls.map((url, index) => (
          <PhotoTile key={url} position={index + 1} onRemove={() => uploads.removeUrl(url)}>
            <Touchable
              aria-label={t('uploads.photoOf', { position: index + 1, total: urls.length })}
              onPress={() => navigation.navigate('ImageViewer', { urls, initialIndex: index })}
              className="flex-1"
            >
              <UploadImage url={url} isThumbnail style={StyleSheet.absoluteFill} />
            </Touchable>
          </PhotoTile>
        ))}
        {pendingPhotos.map((photo, index) => {
          const position = urls.length + index + 1;
          return (
            <PhotoTile key={photo.id} position={position} onRemove={() => uploads.removePendingPhoto(photo.id)}>
              <PendingPreview photo={photo} position={position} onRetry={() => uploads.retryPhoto(photo.id)} />
            </PhotoTile>
          );
        })}
        {photoCount < maxCount && (
          <Touchable
            aria-label={t('uploads.addPhotos')}
            onPress={() => void uploads.pickPhotos()}
            className={`items-center justify-center gap-1 px-1 ${TILE_CLASS}`}
          >
            <Icon name="images-outline" size={26} tone="link" />
            <Text
              variant="caption"
              weight="medium"
              tone="link"
              align="center"
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            >
              {t('uploads.addPhotos')}
            </Text>
          </Touchable>
        )}
      </View>
      {uploads.isAccessDenied && (
        <Notice icon="lock-closed-outline" message={t('uploads.accessDenied')}>
          <Button variant="link" label={t('uploads.openSettings')} onPress={() => void openSettings()} />
        </Notice>
      )}
    </Field>
  );
}
