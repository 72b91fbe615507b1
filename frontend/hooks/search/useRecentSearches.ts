import { useSelector } from '@legendapp/state/react';
import { useQuery } from '@tanstack/react-query';
import { queryClient } from '../../services/queryClient';
import { buildAccountKey, readStored, writeStored } from '../../services/storage';
import { getAccountId } from '../../stores/session';
import { addRecentSearch } from '../../utils/search/recentSearches';

function getStorageKey(): string {
  return buildAccountKey(getAccountId(), 'recent-searches:v1');
}

async function readSearches(storageKey: string): Promise<string[]> {
  return (await readStored<string[]>(storageKey)) ?? [];
}

function writeSearches(storageKey: string, searches: string[]): Promise<void> {
  queryClient.setQueryData([storageKey], searches);
  return writeStored(storageKey, searches);
}

/** Returns the account's recent searches, newest first. They stay on the device. */
export function useRecentSearches(): string[] {
  const storageKey = useSelector(getStorageKey);
  const { data } = useQuery({
    queryKey: [storageKey],
    queryFn: () => readSearches(storageKey),
    networkMode: 'always',
    meta: { isTransient: true },
  });
  return data ?? [];
}

export async function saveRecentSearch(text: string): Promise<void> {
  const storageKey = getStorageKey();
  await writeSearches(storageKey, addRecentSearch(await readSearches(storageKey), text));
}

export function clearRecentSearches(): Promise<void> {
  return writeSearches(getStorageKey(), []);
}
