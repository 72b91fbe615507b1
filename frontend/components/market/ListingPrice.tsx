import type { ReactElement } from 'react';
import { formatPrice } from '../../locales/formatPrice';
import type { Schemas } from '../../services/api/types';
import { Text } from '../ui/Text';

type ListingPriceProps = { listing: Schemas['ChatListing']; variant: 'title' | 'heading' };

/** A price does not wrap, so the longest one has to fit a phone's width. */
const MAX_FONT_SCALES = { title: 1.3, heading: 1.7 };

export function ListingPrice({ listing, variant }: ListingPriceProps): ReactElement {
  const availableTone = listing.price === 0 ? 'success' : 'foreground';
  return (
    <Text
      variant={variant}
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      tone={listing.status === 'sold' ? 'muted' : availableTone}
    >
      {formatPrice(listing)}
    </Text>
  );
}
