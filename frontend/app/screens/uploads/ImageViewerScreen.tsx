import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Header } from '../../../components/ui/Header';
import { Screen } from '../../../components/ui/Screen';
import { Touchable } from '../../../components/ui/Touchable';
import { UploadImage } from '../../../components/uploads/UploadImage';
import { type SwipeDirection, ZoomableImage } from '../../../components/uploads/ZoomableImage';
import { useTheme } from '../../../theme/ThemeProvider';

type ImageViewerParams = { urls: string[]; initialIndex: number };

export function ImageViewerScreen({ route }: StaticScreenProps<ImageViewerParams>): ReactElement {
  const { urls, initialIndex } = route.params;
  const { t } = useTranslation();
  const { isRtl } = useTheme();
  const navigation = useNavigation();
  const [shownIndex, setShownIndex] = useState(initialIndex);
  const shownUrl = urls[shownIndex];
  const getLabel = (index: number): string => t('uploads.photoOf', { position: index + 1, total: urls.length });

  function handleSwipe(direction: SwipeDirection): void {
    if (direction === 'vertical') return navigation.goBack();
    const nextIndex = shownIndex + (direction === (isRtl ? 'right' : 'left') ? 1 : -1);
    if (urls[nextIndex]) setShownIndex(nextIndex);
  }

  return (
    <Screen isWide header={<Header isForm title={urls.length > 1 ? getLabel(shownIndex) : t('uploads.photo')} />}>
      {shownUrl && <ZoomableImage key={shownUrl} url={shownUrl} label={getLabel(shownIndex)} onSwipe={handleSwipe} />}
      {urls.length > 1 && (
        <View role="radiogroup" aria-label={t('uploads.photos')} className="flex-row justify-center gap-1.5 py-4">
          {urls.map((url, index) => (
            <Touchable
              key={url}
              role="radio"
              aria-checked={index === shownIndex}
              aria-label={getLabel(index)}
              onPress={() => setShownIndex(index)}
              className={`h-14 w-14 rounded-input border-2 p-0.5 ${index === shownIndex ? 'border-link' : 'border-background'}`}
            >
              <UploadImage url={url} isThumbnail style={{ flex: 1, borderRadius: 10 }} />
            </Touchable>
          ))}
        </View>
      )}
    </Screen>
  );
}
