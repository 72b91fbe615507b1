import type { ReactElement } from 'react';
import { formatPrice } from '../../locales/formatPrice';
import type { Schemas } from '../../services/api/types';
import type { TextVariant } from '../../theme/typography';
import { Text } from '../ui/Text';

type ListingPriceProps = { listing: Schemas['ChatListing']; variant?: TextVariant };

export function ListingPrice({ listing, variant = 'label' }: ListingPriceProps): ReactElement {
  const availableTone = listing.price === 0 ? 'success' : 'foreground';
  return (
    <Text variant={variant} tone={listing.status === 'sold' ? 'muted' : availableTone}>
      {formatPrice(listing)}
    </Text>
  );
}
