import type { Schemas } from '../../services/api/types';
import { listingKeys } from '../../services/market/keys';
import { updatePagedItems } from '../usePagedQuery';

type Listing = Schemas['Listing'];

export function storeListedListing(listing: Listing): void {
  updatePagedItems<Listing>(listingKeys.lists, (items) =>
    items.map((item) => (item.id === listing.id ? listing : item)),
  );
}

export function removeListedListing(id: string): void {
  updatePagedItems<Listing>(listingKeys.lists, (items) => items.filter((item) => item.id !== id));
}
