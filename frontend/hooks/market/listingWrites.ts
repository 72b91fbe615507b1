import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { i18n } from '../../locales/i18n';
import { api } from '../../services/api/client';
import { ignoreNotFound } from '../../services/api/errors';
import type { Schemas } from '../../services/api/types';
import { refreshChats } from '../../services/chat/cache';
import { listingKeys } from '../../services/market/keys';
import { queryClient } from '../../services/queryClient';
import { refreshQueries } from '../../services/queryRefresh';
import { showToast } from '../../stores/overlays';
import { removeListedListing, storeListedListing } from './listingCache';

type Listing = Schemas['Listing'];

/** Refetches everything that shows a listing or counts the user's listings. */
function refreshDependents(): void {
  refreshQueries(listingKeys.lists);
  refreshQueries(['profile']);
  refreshChats();
}

function storeListing(listing: Listing): Listing {
  const queryKey = listingKeys.getDetail(listing.id);
  // A fetch that started before the write would undo it.
  void queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, listing);
  storeListedListing(listing);
  refreshDependents();
  return listing;
}

export async function createListing(body: Schemas['ListingInput'], idempotencyKey: string): Promise<Listing> {
  return storeListing(await api.post('/listings', { body, idempotencyKey }));
}

export async function updateListing(id: string, body: Schemas['ListingInput']): Promise<Listing> {
  return storeListing(await api.put('/listings/{id}', { path: { id }, body }));
}

export function useSetListingStatus(id: string): UseMutationResult<Listing, Error, Schemas['ListingStatusUpdate']> {
  return useMutation({
    mutationFn: (body) => api.put('/listings/{id}/status', { path: { id }, body }),
    onSuccess: (listing, { status }) => {
      storeListing(listing);
      if (status === 'sold') showToast({ message: i18n.t('market.sale.done'), tone: 'success' });
    },
  });
}

export function useDeleteListing(id: string): UseMutationResult<unknown, Error, void> {
  return useMutation({
    mutationFn: () => api.delete('/listings/{id}', { path: { id } }).catch(ignoreNotFound),
    onSuccess: () => {
      removeListedListing(id);
      refreshDependents();
      showToast({ message: i18n.t('market.listing.deleted'), tone: 'success' });
    },
  });
}
