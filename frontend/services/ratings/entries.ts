import type { QueryKey, QueryMeta } from '@tanstack/react-query';
import { api } from '../api/client';
import type { Schemas } from '../api/types';
import { queryClient } from '../queryClient';

type EntryType = Schemas['EntryType'];
type AnyEntry =
  | (Schemas['University'] & { type: 'university' })
  | (Schemas['Professor'] & { type: 'professor' })
  | (Schemas['Course'] & { type: 'course' });

/** A detail response, tagged with its type. */
export type Entry<Type extends EntryType = EntryType> = AnyEntry & { type: Type };

type EntryQuery<Type extends EntryType> = { queryKey: QueryKey; queryFn: () => Promise<Entry<Type>>; meta: QueryMeta };

const ENTRY_KEY = ['entries', 'detail'];
export const SAVED_KEY = ['saved'];

const ENTRY_LOADERS: { [Type in EntryType]: (id: string) => Promise<Entry<Type>> } = {
  university: async (id) => ({ ...(await api.get('/universities/{id}', { path: { id } })), type: 'university' }),
  professor: async (id) => ({ ...(await api.get('/professors/{id}', { path: { id } })), type: 'professor' }),
  course: async (id) => ({ ...(await api.get('/courses/{id}', { path: { id } })), type: 'course' }),
};

/** Returns the query of one entry. A saved entry is pinned in the device cache. */
export function buildEntryQuery<Type extends EntryType>(type: Type, id: string): EntryQuery<Type> {
  const savedEntries = queryClient.getQueryData<Schemas['EntrySummary'][]>(SAVED_KEY);
  return {
    queryKey: [...ENTRY_KEY, type, id],
    queryFn: () => ENTRY_LOADERS[type](id),
    meta: { isPinned: savedEntries?.some((entry) => entry.id === id) ?? false },
  };
}

/** Changes the viewer's own fields of a cached entry, also where it is cached under a merged ID. */
export function updateCachedEntry(id: string, changes: { isSaved: boolean } | { myReview?: Schemas['Review'] }): void {
  queryClient.setQueriesData<Entry>({ queryKey: ENTRY_KEY }, (entry) =>
    entry?.id === id ? { ...entry, ...changes } : undefined,
  );
}
