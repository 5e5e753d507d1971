import { createNetworkError, parseErrorResponse } from './ApiError';

// Android's fetch has no timeout of its own.
export const REQUEST_TIMEOUT_MS = 20_000;

/** Fetches with a timeout. Throws `ApiError` unless the response has a 2xx status. */
export async function sendRequest(url: string, init: RequestInit): Promise<Response> {
  const controller = new AbortController();
  const abortRequest = () => controller.abort();
  const timer = setTimeout(abortRequest, REQUEST_TIMEOUT_MS);
  init.signal?.addEventListener('abort', abortRequest);

  let response: Response;
  try {
    response = await fetch(url, { ...init, signal: controller.signal });
  } catch {
    throw createNetworkError();
  } finally {
    clearTimeout(timer);
    init.signal?.removeEventListener('abort', abortRequest);
  }

  if (!response.ok) {
    throw parseErrorResponse(response.status, await response.text());
  }
  return response;
}
