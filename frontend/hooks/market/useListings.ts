import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api } from '../../services/api/client';
import { hasErrorCode } from '../../services/api/errors';
import type { operations } from '../../services/api/schema.gen';
import type { Schemas } from '../../services/api/types';
import { listingKeys } from '../../services/market/keys';
import { startFromCachedLists } from '../../services/queryLookup';
import { useIsOffline } from '../../stores/network';
import { type PagedQuery, usePagedQuery } from '../usePagedQuery';
import { removeListedListing, storeListedListing } from './listingCache';

type Listing = Schemas['Listing'];
export type ListingSearch = Omit<NonNullable<operations['listListings']['parameters']['query']>, 'page'>;

export function useListings(search: ListingSearch): PagedQuery<Listing> {
  return usePagedQuery({
    queryKey: listingKeys.getSearch(search),
    fetchPage: (page, signal) => api.get('/listings', { query: { ...search, page }, signal }),
    // Offline, the previous items would stay on screen as if they were the results.
    keepsPreviousItems: !useIsOffline(),
    meta: { isTransient: search.q !== undefined },
  });
}

export function useMyListings(): PagedQuery<Listing> {
  return usePagedQuery({
    queryKey: listingKeys.mine,
    fetchPage: (page, signal) => api.get('/me/listings', { query: { page }, signal }),
  });
}

/** Fetches one listing, and brings its tile in every list up to date. */
async function fetchListing(id: string, signal: AbortSignal): Promise<Listing> {
  try {
    const listing = await api.get('/listings/{id}', { path: { id }, signal });
    storeListedListing(listing);
    return listing;
  } catch (error) {
    if (hasErrorCode(error, 'not_found')) removeListedListing(id);
    throw error;
  }
}

export function useListing(id: string): UseQueryResult<Listing> {
  return useQuery({
    queryKey: listingKeys.getDetail(id),
    queryFn: ({ signal }) => fetchListing(id, signal),
    staleTime: 0,
    ...startFromCachedLists<Listing>(listingKeys.lists, id),
  });
}
