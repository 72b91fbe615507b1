import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Touchable } from '../ui/Touchable';
import { UploadImage } from '../uploads/UploadImage';

/** The image indexes in each column of the grid, by image count. */
const COLUMNS_BY_COUNT: Record<number, number[][]> = {
  1: [[0]],
  2: [[0], [1]],
  3: [[0], [1, 2]],
  4: [
    [0, 2],
    [1, 3],
  ],
};

/** A grid with a fixed shape, so that the list does not move when an image loads. */
export function PostImages({ urls }: { urls: string[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function renderImage(index: number): ReactElement {
    return (
      <Touchable
        key={index}
        aria-label={t('uploads.photoOf', { position: index + 1, total: urls.length })}
        onPress={() => navigation.navigate('ImageViewer', { urls, initialIndex: index })}
        className="flex-1 bg-surface"
      >
        <UploadImage url={urls[index] ?? ''} isThumbnail style={{ flex: 1 }} />
      </Touchable>
    );
  }

  return (
    <View className="flex-row gap-1 overflow-hidden rounded-button" style={{ aspectRatio: 3 / 2 }}>
      {COLUMNS_BY_COUNT[urls.length]?.map((indexes, columnIndex) => (
        <View key={columnIndex} className="flex-1 gap-1">
          {indexes.map(renderImage)}
        </View>
      ))}
    </View>
  );
}
