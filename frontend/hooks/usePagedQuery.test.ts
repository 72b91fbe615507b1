import { queryClient } from '../services/queryClient';
import { updatePagedItems } from './usePagedQuery';

const KEY = ['books'];
const FETCHED_AT = 1000;

beforeEach(() =>
  queryClient.setQueryData(KEY, { pages: [{ items: ['old'] }], pageParams: [null] }, { updatedAt: FETCHED_AT }),
);
afterEach(() => queryClient.clear());

test('an edited list keeps its age', () => {
  updatePagedItems(KEY, () => ['new']);

  expect(queryClient.getQueryState(KEY)?.dataUpdatedAt).toBe(FETCHED_AT);
});

test('an edited list stays invalidated', async () => {
  await queryClient.invalidateQueries({ queryKey: KEY });

  updatePagedItems(KEY, () => ['new']);

  expect(queryClient.getQueryState(KEY)?.isInvalidated).toBe(true);
});
