import { waitFor } from '@testing-library/react-native';
import { dehydrate, QueryClient } from '@tanstack/react-query';
import { queryClient } from './queryClient';
import { persistQueryCache, restoreQueryCache, serializeCache } from './queryPersistence';
import { listStoredKeys } from './storage';

const LARGE_TEXT = 'x'.repeat(400_000);

function createClient() {
  return new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
}

function listStoredQueries(client: QueryClient): { queryKey: string[]; state: { data: unknown } }[] {
  return JSON.parse(serializeCache({ timestamp: 0, buster: '', clientState: dehydrate(client) })).clientState.queries;
}

test('the oldest query is left out when the cache is full', () => {
  const client = createClient();
  client.setQueryData(['old'], LARGE_TEXT, { updatedAt: 1 });
  client.setQueryData(['new'], LARGE_TEXT, { updatedAt: 2 });

  expect(listStoredQueries(client).map((query) => query.queryKey)).toEqual([['new']]);
});

test('a pinned query is kept before a newer one', () => {
  const client = createClient();
  client.setQueryDefaults(['pinned'], { meta: { isPinned: true } });
  client.setQueryData(['pinned'], LARGE_TEXT, { updatedAt: 1 });
  client.setQueryData(['new'], LARGE_TEXT, { updatedAt: 2 });

  expect(listStoredQueries(client).map((query) => query.queryKey)).toEqual([['pinned']]);
});

test('only the first two pages of a list are stored', () => {
  const client = createClient();
  client.setQueryData(['list'], { pages: ['a', 'b', 'c'], pageParams: [null, 'second', 'third'] });

  expect(listStoredQueries(client)[0]?.state.data).toEqual({ pages: ['a', 'b'], pageParams: [null, 'second'] });
});

afterEach(() => queryClient.clear());

test('a restored query is stale, however recently it was saved', async () => {
  queryClient.setQueryData(['posts'], ['post-1']);
  const stopPersisting = persistQueryCache();
  queryClient.setQueryData(['posts'], ['post-1', 'post-2']);
  await waitFor(async () => expect(await listStoredKeys()).toContain('query-cache:v1'));
  stopPersisting();
  queryClient.clear();

  await restoreQueryCache();

  expect(queryClient.getQueryState(['posts'])?.isInvalidated).toBe(true);
});
