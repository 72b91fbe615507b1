import type { ReactElement } from 'react';
import { formatPrice } from '../../locales/formatPrice';
import type { Schemas } from '../../services/api/types';
import { MAX_COMPACT_FONT_SCALE } from '../../theme/typography';
import { Text } from '../ui/Text';

type ListingPriceProps = { listing: Schemas['ChatListing']; variant: 'title' | 'heading' };

export function ListingPrice({ listing, variant }: ListingPriceProps): ReactElement {
  const availableTone = listing.price === 0 ? 'success' : 'foreground';
  return (
    <Text
      variant={variant}
      maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      tone={listing.status === 'sold' ? 'muted' : availableTone}
    >
      {formatPrice(listing)}
    </Text>
  );
}
