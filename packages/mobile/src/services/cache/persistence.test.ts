import { AppState } from 'react-native';

import { createMemoryStorage } from '../../testing/fakePlatform';
import { createQueryClient } from './createQueryClient';
import { MIN_SAVE_INTERVAL_MS, QueryPersister } from './QueryPersister';
import { CACHE_FORMAT_VERSION, MAX_CHUNK_LENGTH } from './queryStorage';
import { MAX_DETAIL_QUERY_COUNT, restoreQueries } from './restoreQueries';

jest.useFakeTimers();

const ANDROID_VALUE_LIMIT_BYTES = 2_000_000;

function createPersistedClient() {
  const storage = createMemoryStorage();
  const queryClient = createQueryClient();
  const persister = new QueryPersister(queryClient, storage);
  const restoreClient = async () => {
    const restoredClient = createQueryClient();
    await restoreQueries(restoredClient, storage);
    return restoredClient;
  };
  return { storage, queryClient, persister, restoreClient };
}

const waitForWrites = () => jest.advanceTimersByTimeAsync(1000);

test('a query is restored with its data and its age', async () => {
  const { queryClient, restoreClient } = createPersistedClient();
  queryClient.setQueryData(['stops'], [{ id: 'stop' }], { updatedAt: 1234 });
  await waitForWrites();

  const restoredClient = await restoreClient();

  expect(restoredClient.getQueryState(['stops'])).toMatchObject({
    data: [{ id: 'stop' }],
    dataUpdatedAt: 1234,
  });
});

describe('a 6 MB list', () => {
  const stops = Array.from({ length: 5000 }, (_, id) => ({ id, name: '駅'.repeat(400) }));

  afterEach(() => {
    AppState.currentState = 'active';
  });

  test("is stored in values under Android's limit", async () => {
    const { storage, queryClient } = createPersistedClient();

    queryClient.setQueryData(['stops'], stops);
    await waitForWrites();

    const sizes = [...storage.values.values()].map(value => new Blob([value]).size);
    expect(sizes.length).toBeGreaterThan(2);
    expect(Math.max(...sizes)).toBeLessThan(ANDROID_VALUE_LIMIT_BYTES);
  });

  test('is restored whole', async () => {
    const { queryClient, restoreClient } = createPersistedClient();

    queryClient.setQueryData(['stops'], stops);
    await waitForWrites();

    expect((await restoreClient()).getQueryData(['stops'])).toEqual(stops);
  });

  test('is stored in the background, where no timer runs', async () => {
    const { storage, queryClient } = createPersistedClient();
    AppState.currentState = 'background';

    queryClient.setQueryData(['stops'], stops);
    await new Promise(resolve => setImmediate(resolve));

    expect(storage.values.size).toBeGreaterThan(0);
  });
});

test('no stored value ends in half of an emoji', async () => {
  const { storage, queryClient } = createPersistedClient();

  queryClient.setQueryData(['stops'], '🚌'.repeat(MAX_CHUNK_LENGTH));
  await waitForWrites();

  const values = [...storage.values.values()];
  expect(values.length).toBeGreaterThan(2);
  expect(values.filter(value => /[\uD800-\uDBFF]$/.test(value))).toEqual([]);
});

test('a query that keeps changing is written once at first and once after the interval', async () => {
  const { storage, queryClient, restoreClient } = createPersistedClient();
  const setMany = jest.spyOn(storage, 'setMany');

  for (let version = 1; version <= 50; version += 1) {
    queryClient.setQueryData(['vehicles'], [{ version }]);
  }
  await jest.advanceTimersByTimeAsync(3 * MIN_SAVE_INTERVAL_MS);

  expect(setMany).toHaveBeenCalledTimes(2);
  expect((await restoreClient()).getQueryData(['vehicles'])).toEqual([{ version: 50 }]);
});

test('flush writes a throttled change at once', async () => {
  const { queryClient, persister, restoreClient } = createPersistedClient();
  queryClient.setQueryData(['vehicles'], [{ version: 1 }]);
  queryClient.setQueryData(['vehicles'], [{ version: 2 }]);

  await persister.flush();

  expect((await restoreClient()).getQueryData(['vehicles'])).toEqual([{ version: 2 }]);
});

test('a query that opts out is not stored', async () => {
  const { storage, queryClient } = createPersistedClient();

  await queryClient.fetchQuery({
    queryKey: ['attendance', 'search'],
    queryFn: () => ['S-100'],
    meta: { isPersisted: false },
  });
  await waitForWrites();

  expect(storage.values.size).toBe(0);
});

test('an entry of another format version is deleted', async () => {
  const { storage, queryClient, restoreClient } = createPersistedClient();
  queryClient.setQueryData(['stops'], []);
  await waitForWrites();
  const header = JSON.parse(storage.values.get('cache/["stops"]') ?? '');
  const formatVersion = CACHE_FORMAT_VERSION + 1;
  storage.values.set('cache/["stops"]', JSON.stringify({ ...header, formatVersion }));

  const restoredClient = await restoreClient();

  expect(restoredClient.getQueryData(['stops'])).toBeUndefined();
  expect(storage.values.size).toBe(0);
});

test('a corrupt entry does not prevent the others from being restored', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  const { storage, queryClient, restoreClient } = createPersistedClient();
  queryClient.setQueryData(['stops'], ['stop']);
  queryClient.setQueryData(['sites'], ['site']);
  await waitForWrites();
  storage.values.set('cache/["stops"]/0', '["sto');

  const restoredClient = await restoreClient();

  expect(restoredClient.getQueriesData({})).toEqual([[['sites'], ['site']]]);
});

describe('beyond the limit of detail queries', () => {
  async function restoreOverfullClient() {
    const { queryClient, restoreClient } = createPersistedClient();
    queryClient.setQueryData(['stops'], [], { updatedAt: 1 });
    for (let index = 0; index <= MAX_DETAIL_QUERY_COUNT; index += 1) {
      queryClient.setQueryData(['trips', index], {}, { updatedAt: 100 + index });
    }
    await waitForWrites();
    return restoreClient();
  }

  test('only the oldest one is dropped', async () => {
    const restoredClient = await restoreOverfullClient();

    expect(restoredClient.getQueryData(['trips', 0])).toBeUndefined();
    expect(restoredClient.getQueryData(['trips', 1])).toEqual({});
  });

  test('an older list is kept', async () => {
    const restoredClient = await restoreOverfullClient();

    expect(restoredClient.getQueryData(['stops'])).toEqual([]);
  });
});
