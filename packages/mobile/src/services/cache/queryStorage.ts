// Stores one query as a header and chunks: `cache/HASH` and `cache/HASH/INDEX`.
import type { QueryKey } from '@tanstack/react-query';
import { AppState } from 'react-native';

import type { KeyValueStorage } from '../../platform/storage/types';
import { loadValue, serializeValue } from '../jsonStorage';

export const CACHE_KEY_PREFIX = 'cache/';

/** Increase it when a cached response changes shape. Entries of other versions are dropped. */
export const CACHE_FORMAT_VERSION = 1;

// A UTF-16 code unit takes at most 3 bytes, which keeps a chunk under Android's 2 MB limit.
export const MAX_CHUNK_LENGTH = 600_000;
// Serializing this many characters takes less than one frame.
const MAX_LENGTH_PER_TASK = 100_000;

export interface QueryHeader {
  queryKey: QueryKey;
  queryHash: string;
  updatedAt: number;
  chunkCount: number;
}

export async function saveQuery(
  storage: KeyValueStorage,
  query: Omit<QueryHeader, 'chunkCount'>,
  data: unknown,
): Promise<void> {
  const json = Array.isArray(data) ? await serializeList(data) : JSON.stringify(data);
  const chunks = splitText(json);
  const header: QueryHeader = { ...query, chunkCount: chunks.length };
  await storage.setMany({
    [getHeaderKey(header)]: serializeValue(header, CACHE_FORMAT_VERSION),
    ...Object.fromEntries(chunks.map((chunk, index) => [getChunkKey(header, index), chunk])),
  });
}

export async function loadHeaders(storage: KeyValueStorage, keys: string[]) {
  // A query hash is a JSON array, so only a header's key ends in a bracket.
  const headerKeys = keys.filter(key => key.endsWith(']'));
  const headers = await Promise.all(
    headerKeys.map(key => loadValue<QueryHeader>(storage, key, CACHE_FORMAT_VERSION)),
  );
  return headers.filter(header => header !== null);
}

export async function loadQueryData(
  storage: KeyValueStorage,
  header: QueryHeader,
): Promise<unknown> {
  const chunks = await Promise.all(getChunkKeys(header).map(key => storage.getItem(key)));
  if (chunks.includes(null)) {
    throw new Error(`A stored query lacks some of its ${header.chunkCount} chunks.`);
  }
  return JSON.parse(chunks.join(''));
}

export function getStorageKeys(header: QueryHeader): string[] {
  return [getHeaderKey(header), ...getChunkKeys(header)];
}

function getHeaderKey(header: QueryHeader): string {
  return CACHE_KEY_PREFIX + header.queryHash;
}

function getChunkKey(header: QueryHeader, index: number): string {
  return `${getHeaderKey(header)}/${index}`;
}

function getChunkKeys(header: QueryHeader): string[] {
  return Array.from({ length: header.chunkCount }, (_, index) => getChunkKey(header, index));
}

/** Equals `JSON.stringify(records)`, but yields to the event loop so that animations keep running. */
async function serializeList(records: unknown[]): Promise<string> {
  const parts: string[] = [];
  let lengthSinceYield = 0;
  for (const record of records) {
    const part = JSON.stringify(record);
    parts.push(part);
    lengthSinceYield += part.length;
    // Android stops timers in the background, where a yield would last until the app resumes.
    if (lengthSinceYield >= MAX_LENGTH_PER_TASK && AppState.currentState !== 'background') {
      lengthSinceYield = 0;
      await new Promise<void>(resolve => setTimeout(resolve, 0));
    }
  }
  return `[${parts.join(',')}]`;
}

function splitText(text: string): string[] {
  const chunks: string[] = [];
  let start = 0;
  while (start < text.length) {
    const end = start + MAX_CHUNK_LENGTH;
    // Half of a surrogate pair would not survive the native conversion to UTF-8.
    const splitsSurrogatePair = (text.codePointAt(end - 1) ?? 0) > 0xffff;
    const chunk = text.slice(start, splitsSurrogatePair ? end - 1 : end);
    chunks.push(chunk);
    start += chunk.length;
  }
  return chunks;
}
