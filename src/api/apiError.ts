/** The `code` of an ApiError that has no response from the server. */
export type TransportErrorCode = 'network' | 'timeout' | 'cancelled';

export class ApiError extends Error {
  /** The server's error code, a TransportErrorCode, or `invalid_response`. */
  readonly code: string;
  /** The HTTP status, or null without a response. */
  readonly status: number | null;
  readonly retryAfterSeconds: number | null;

  constructor(code: string, status: number | null, message: string, retryAfterSeconds: number | null = null) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

export function createTransportError(code: TransportErrorCode, message: string): ApiError {
  return new ApiError(code, null, message);
}

export function hasApiErrorCode(error: unknown, ...codes: string[]): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}
