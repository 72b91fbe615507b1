import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Schemas } from '../../services/api/types';
import { MAX_COMPACT_FONT_SCALE } from '../../theme/typography';
import { joinDetails } from '../../utils/text';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { UploadImage } from '../uploads/UploadImage';
import { BookCover } from './BookCover';
import { describeListing } from './describeListing';
import { ListingPrice } from './ListingPrice';
import { ListingStatusBadge } from './ListingStatusBadge';

export const ListingTile = memo(function ListingTile({ listing }: { listing: Schemas['Listing'] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [photoUrl] = listing.photoUrls;
  return (
    <Touchable
      aria-label={describeListing(listing, t)}
      onPress={() => navigation.navigate('Listing', { id: listing.id })}
      className="px-[7px] pb-4"
    >
      <View className="mb-2 aspect-square items-center justify-center overflow-hidden rounded-3xl bg-surface">
        {photoUrl ? (
          <UploadImage url={photoUrl} isThumbnail style={StyleSheet.absoluteFill} />
        ) : (
          <BookCover title={listing.title} size="tile" />
        )}
        <View className="absolute bottom-2 start-2">
          <ListingStatusBadge status={listing.status} />
        </View>
      </View>
      <ListingPrice listing={listing} variant="heading" />
      <Text numberOfLines={2} maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {listing.title}
      </Text>
      <Text variant="caption" tone="muted" numberOfLines={2} maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {joinDetails(listing.courseCode, t(`market.conditions.${listing.condition}`))}
      </Text>
    </Touchable>
  );
});
