import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { InfiniteData } from '@tanstack/react-query';
import {
  type PersistedClient,
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';
import { getAccountId } from '../stores/session';
import { CACHE_LIFETIME_MS, queryClient } from './queryClient';

type StoredQuery = PersistedClient['clientState']['queries'][number];

// Android reads at most 2 MB per entry and stores 6 MB in all; the rest is kept free for GPA edits and drafts.
const MAX_CACHE_CHARACTERS = 600_000;
const MAX_STORED_PAGES = 2;

function isPaged(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

function trimPages(query: StoredQuery): StoredQuery {
  const { data } = query.state;
  if (!isPaged(data) || query.meta?.isPinned) return query;
  const pages = data.pages.slice(0, MAX_STORED_PAGES);
  return { ...query, state: { ...query.state, data: { pages, pageParams: data.pageParams.slice(0, pages.length) } } };
}

function compareByPriority(first: StoredQuery, second: StoredQuery): number {
  const pinnedDifference = Number(second.meta?.isPinned ?? false) - Number(first.meta?.isPinned ?? false);
  return pinnedDifference || second.state.dataUpdatedAt - first.state.dataUpdatedAt;
}

/** Serializes the pinned and then the newest queries that fit in MAX_CACHE_CHARACTERS. */
export function serializeCache(client: PersistedClient): string {
  let characterCount = 0;
  const queries = client.clientState.queries
    .map(trimPages)
    .sort(compareByPriority)
    .filter((query) => (characterCount += JSON.stringify(query).length) <= MAX_CACHE_CHARACTERS)
    // A failed refresh leaves the earlier data, which is what the next start should show.
    .map((query) => ({
      ...query,
      state: { ...query.state, status: 'success', error: null, fetchFailureReason: null },
    }));
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

const persister = createAsyncStoragePersister({
  storage: AsyncStorage,
  key: 'query-cache:v1',
  serialize: serializeCache,
});

/** A stored cache from another account or app version is discarded. */
function getCacheOwner(): string {
  return `${getAccountId()}:${Constants.expoConfig?.version}`;
}

export async function restoreQueryCache(): Promise<void> {
  await persistQueryClientRestore({ queryClient, persister, buster: getCacheOwner(), maxAge: CACHE_LIFETIME_MS });
  // Saving is throttled, so even a recent copy can lack the last write.
  await queryClient.invalidateQueries({ refetchType: 'none' });
}

/** Saves the cache for the current account as it changes, until the returned function is called. */
export function persistQueryCache(): () => void {
  return persistQueryClientSubscribe({
    queryClient,
    persister,
    buster: getCacheOwner(),
    dehydrateOptions: { shouldDehydrateQuery: (query) => query.state.data !== undefined && !query.meta?.isTransient },
  });
}

/** Drops all data of the previous account, from memory and from the device, and refetches what is on screen. */
export function resetQueryCache(): void {
  void persister.removeClient();
  queryClient.removeQueries({ predicate: (query) => query.getObserversCount() === 0 });
  void queryClient.resetQueries({}, { cancelRefetch: true });
}
