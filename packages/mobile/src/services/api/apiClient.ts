import createClient, { type Client } from 'openapi-fetch';

import type { paths } from '../generated/schema';
import { sendRequest } from './sendRequest';

export type ApiClient = Client<paths>;

/** Calls `send` with the headers that identify the caller, and again if they had expired. */
export type Authorize = <T>(send: (headers: Record<string, string>) => Promise<T>) => Promise<T>;

/** Creates a client whose methods throw `ApiError`. Without `authorize` it is anonymous. */
export function createApiClient(serverUrl: string, authorize: Authorize = send => send({})) {
  return createClient<paths>({
    baseUrl: serverUrl,
    fetch: request => authorize(headers => sendRequest(request, headers)),
  });
}
