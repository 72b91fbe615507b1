import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { I18nManager, type NativeScrollEvent, ScrollView, View } from 'react-native';
import type { Schemas } from '../../services/api/types';
import { Touchable } from '../ui/Touchable';
import { UploadImage } from '../uploads/UploadImage';
import { BookCover } from './BookCover';

const PAGER_HEIGHT = 320;

function getPageIndex({ contentOffset, contentSize, layoutMeasurement: { width } }: NativeScrollEvent): number {
  // In a right-to-left layout a phone measures from the last page, and a browser reports a negative offset.
  const offset = I18nManager.isRTL ? contentSize.width - width - contentOffset.x : Math.abs(contentOffset.x);
  return Math.round(offset / width);
}

function PhotoPager({ photoUrls }: { photoUrls: string[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [pageWidth, setPageWidth] = useState(0);
  const [pageIndex, setPageIndex] = useState(0);
  return (
    <View className="gap-2.5">
      <View
        className="overflow-hidden rounded-card bg-surface"
        onLayout={(event) => setPageWidth(event.nativeEvent.layout.width)}
      >
        <ScrollView
          horizontal
          pagingEnabled
          showsHorizontalScrollIndicator={false}
          scrollEventThrottle={32}
          onScroll={({ nativeEvent }) => setPageIndex(getPageIndex(nativeEvent))}
        >
          {photoUrls.map((url, index) => (
            <Touchable
              key={url}
              aria-label={t('uploads.photoOf', { position: index + 1, total: photoUrls.length })}
              onPress={() => navigation.navigate('ImageViewer', { urls: photoUrls, initialIndex: index })}
            >
              <UploadImage url={url} contentFit="contain" style={{ width: pageWidth, height: PAGER_HEIGHT }} />
            </Touchable>
          ))}
        </ScrollView>
      </View>
      {photoUrls.length > 1 && (
        <View aria-hidden className="flex-row justify-center gap-1.5">
          {photoUrls.map((url, index) => (
            <View
              key={url}
              className={`h-1.5 rounded-full ${index === pageIndex ? 'w-5 bg-link' : 'w-1.5 bg-outline'}`}
            />
          ))}
        </View>
      )}
    </View>
  );
}

/** The listing's photos, or its drawn cover. */
export function ListingGallery({ listing }: { listing: Schemas['Listing'] }): ReactElement {
  if (listing.photoUrls.length > 0) return <PhotoPager photoUrls={listing.photoUrls} />;
  return (
    <View className="h-64 items-center justify-center rounded-card bg-surface">
      <BookCover title={listing.title} author={listing.author} size="hero" />
    </View>
  );
}
