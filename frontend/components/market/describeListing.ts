import type { TFunction } from 'i18next';
import { formatPrice } from '../../locales/formatPrice';
import type { Schemas } from '../../services/api/types';

/** Returns the label that a screen reader announces for a listing in a list. */
export function describeListing(listing: Schemas['ChatListing'], t: TFunction): string {
  const status = listing.status === 'active' ? [] : [t(`market.statuses.${listing.status}`)];
  return [listing.title, formatPrice(listing), t(`market.conditions.${listing.condition}`), ...status].join(', ');
}
