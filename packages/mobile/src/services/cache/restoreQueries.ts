import { hashKey, type QueryClient } from '@tanstack/react-query';

import type { KeyValueStorage } from '../../platform/storage/types';
import { reportStorageError } from '../jsonStorage';
import { queryKeys } from '../queryKeys';
import {
  CACHE_KEY_PREFIX,
  getStorageKeys,
  loadHeaders,
  loadQueryData,
  type QueryHeader,
} from './queryStorage';

/** How many of the most recent detail queries are kept, besides the main lists. */
export const MAX_DETAIL_QUERY_COUNT = 60;

const LIST_QUERY_HASHES = new Set(Object.values(queryKeys).map(hashKey));

/** Fills `queryClient` from `storage`, and deletes the entries that are too old or unreadable. */
export async function restoreQueries(
  queryClient: QueryClient,
  storage: KeyValueStorage,
): Promise<void> {
  const keys = (await storage.getAllKeys()).filter(key => key.startsWith(CACHE_KEY_PREFIX));
  const unusedKeys = new Set(keys);

  const restoreQuery = async (header: QueryHeader) => {
    const data = await loadQueryData(storage, header);
    queryClient.setQueryData(header.queryKey, data, { updatedAt: header.updatedAt });
    getStorageKeys(header).forEach(key => unusedKeys.delete(key));
  };
  const headers = selectHeadersToKeep(await loadHeaders(storage, keys));
  await Promise.all(headers.map(header => restoreQuery(header).catch(reportStorageError)));

  await storage.removeMany([...unusedKeys]);
}

function selectHeadersToKeep(headers: QueryHeader[]): QueryHeader[] {
  const lists = headers.filter(header => LIST_QUERY_HASHES.has(header.queryHash));
  const details = headers
    .filter(header => !LIST_QUERY_HASHES.has(header.queryHash))
    .sort((first, second) => second.updatedAt - first.updatedAt);
  return [...lists, ...details.slice(0, MAX_DETAIL_QUERY_COUNT)];
}
