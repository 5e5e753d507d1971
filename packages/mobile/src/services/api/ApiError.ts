const NETWORK_ERROR_CODE = 'network_error';

interface ErrorBody {
  code?: string;
  detail?: string;
  fields?: Record<string, string[]>;
}

/** A request that failed. `status` is 0 if no response arrived. */
export class ApiError extends Error {
  override readonly name = 'ApiError';

  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly fields: Record<string, string[]> = {},
  ) {
    super(message);
  }

  get isNetworkError(): boolean {
    return this.code === NETWORK_ERROR_CODE;
  }
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof ApiError && error.code === code;
}

export function createNetworkError(): ApiError {
  return new ApiError(0, NETWORK_ERROR_CODE, 'The request failed or timed out without a response.');
}

export function parseErrorResponse(status: number, responseText: string): ApiError {
  const { code, detail, fields } = parseErrorBody(responseText);
  return new ApiError(
    status,
    code ?? 'unexpected_response',
    detail ?? `The server answered with status ${status}.`,
    fields,
  );
}

function parseErrorBody(responseText: string): ErrorBody {
  try {
    return (JSON.parse(responseText) as ErrorBody | null) ?? {};
  } catch {
    // A proxy or a captive portal answers with HTML.
    return {};
  }
}
