import { createFakeKeyValueStorage } from '../../dev/fakes/storage';
import { ApiError } from './ApiError';
import { openQueryCache, PERSISTED_QUERY_OPTIONS } from './queryCache';

const QUERY = {
  ...PERSISTED_QUERY_OPTIONS,
  queryKey: ['horses'],
  queryFn: () => ['Hrafna'],
  staleTime: 0,
  retry: false,
};
const YEAR_MS = 365 * 86_400_000;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function readAfterRestart(queries, { userId = 'elin' } = {}) {
  const keyValueStorage = createFakeKeyValueStorage();
  const { queryClient, dispose } = await openQueryCache({ keyValueStorage, userId: 'elin' });
  for (const query of queries) {
    await queryClient.prefetchQuery(query);
  }
  await jest.advanceTimersByTimeAsync(YEAR_MS);
  dispose();
  return (await openQueryCache({ keyValueStorage, userId })).queryClient.getQueryData(['horses']);
}

const buildFailingQuery = status => ({
  ...QUERY,
  queryFn: () => Promise.reject(new ApiError({ status })),
});

test('restores a persisted result after a year', async () => {
  expect(await readAfterRestart([QUERY])).toEqual(['Hrafna']);
});

test('keeps a persisted result through a refetch without network', async () => {
  expect(await readAfterRestart([QUERY, buildFailingQuery(0)])).toEqual(['Hrafna']);
});

test('drops a persisted result that the server has hidden', async () => {
  expect(await readAfterRestart([QUERY, buildFailingQuery(404)])).toBeUndefined();
});

test('does not store other queries', async () => {
  expect(await readAfterRestart([{ ...QUERY, meta: {} }])).toBeUndefined();
});

test("does not restore one user's results for another", async () => {
  expect(await readAfterRestart([QUERY], { userId: 'sara' })).toBeUndefined();
});
