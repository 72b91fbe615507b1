import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Schemas } from '../../services/api/types';
import { UploadImage } from '../uploads/UploadImage';
import { BookCover } from './BookCover';

export function ListingThumbnail({ listing }: { listing: Schemas['ChatListing'] }): ReactElement {
  const [photoUrl] = listing.photoUrls;
  if (!photoUrl) return <BookCover title={listing.title} size="thumbnail" />;
  return (
    <View className="h-14 w-10 overflow-hidden rounded-lg bg-surface">
      <UploadImage url={photoUrl} isThumbnail style={StyleSheet.absoluteFill} />
    </View>
  );
}
