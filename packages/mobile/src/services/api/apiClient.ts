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
    fetch: async request => {
      const { url, method, signal } = request;
      // A request's body can be read only once, and `authorize` may send it twice.
      const body = (await request.text()) || undefined;
      return authorize(callerHeaders => {
        const headers = new Headers(request.headers);
        Object.entries(callerHeaders).forEach(([name, value]) => headers.set(name, value));
        return sendRequest(url, { method, headers, body, signal });
      });
    },
  });
}
