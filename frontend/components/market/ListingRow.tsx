import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatPrice } from '../../locales/formatPrice';
import type { Schemas } from '../../services/api/types';
import { MAX_COMPACT_FONT_SCALE } from '../../theme/typography';
import { joinDetails } from '../../utils/text';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { describeListing } from './describeListing';
import { ListingStatusBadge } from './ListingStatusBadge';
import { ListingThumbnail } from './ListingThumbnail';

type ListingRowProps = { listing: Schemas['ChatListing']; className?: string };

export const ListingRow = memo(function ListingRow({ listing, className = '' }: ListingRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Touchable
      aria-label={describeListing(listing, t)}
      onPress={() => navigation.navigate('Listing', { id: listing.id })}
      className={`flex-row items-center gap-3 ${className}`}
    >
      <ListingThumbnail listing={listing} />
      <View className="flex-1">
        <Text variant="label" numberOfLines={2} maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
          {listing.title}
        </Text>
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text variant="caption" tone="muted" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE} className="shrink">
            {joinDetails(formatPrice(listing), t(`market.conditions.${listing.condition}`))}
          </Text>
          <ListingStatusBadge status={listing.status} />
        </View>
      </View>
      <Icon name="chevron-forward" size={18} tone="muted" />
    </Touchable>
  );
});
