import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { i18n } from '../../locales/i18n';
import { api } from '../../services/api/client';
import type { Schemas } from '../../services/api/types';
import { refreshChats } from '../../services/chat/cache';
import { queryClient } from '../../services/queryClient';
import { listingKeys } from '../../services/market/keys';
import { showToast } from '../../stores/overlays';
import { updatePagedItems } from '../usePagedQuery';

type Listing = Schemas['Listing'];

/** Refetches everything that shows a listing or counts the user's listings. */
function refreshDependents(): void {
  void queryClient.invalidateQueries({ queryKey: listingKeys.lists });
  void queryClient.invalidateQueries({ queryKey: ['profile'] });
  refreshChats();
}

function storeListing(listing: Listing): Listing {
  queryClient.setQueryData(listingKeys.getDetail(listing.id), listing);
  updatePagedItems<Listing>(listingKeys.lists, (items) =>
    items.map((item) => (item.id === listing.id ? listing : item)),
  );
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
    mutationFn: () => api.delete('/listings/{id}', { path: { id } }),
    onSuccess: () => {
      updatePagedItems<Listing>(listingKeys.lists, (items) => items.filter((item) => item.id !== id));
      refreshDependents();
      showToast({ message: i18n.t('market.listing.deleted'), tone: 'success' });
    },
  });
}
