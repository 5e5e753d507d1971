import { createNetworkError, parseErrorResponse } from './ApiError';

// Android's fetch has no timeout of its own.
export const REQUEST_TIMEOUT_MS = 20_000;

/** Sends a copy of `request`, so that it can be retried. Throws `ApiError` unless the status is 2xx. */
export async function sendRequest(
  request: Request,
  headers: Record<string, string> = {},
): Promise<Response> {
  const requestCopy = request.clone();
  Object.entries(headers).forEach(([name, value]) => {
    requestCopy.headers.set(name, value);
  });

  const controller = new AbortController();
  const abortRequest = () => {
    controller.abort();
  };
  const timer = setTimeout(abortRequest, REQUEST_TIMEOUT_MS);
  request.signal.addEventListener('abort', abortRequest);

  let response: Response;
  try {
    response = await fetch(requestCopy, { signal: controller.signal });
  } catch {
    throw createNetworkError();
  } finally {
    clearTimeout(timer);
    request.signal.removeEventListener('abort', abortRequest);
  }

  if (!response.ok) {
    throw parseErrorResponse(response.status, await response.text());
  }
  return response;
}
