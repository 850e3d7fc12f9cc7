import type {ErrorCode} from './schema.gen';

/**
 * The server's code, or the reason that the server's answer did not arrive.
 * `unexpected_response` is an error page from a proxy or a captive portal.
 */
export type ApiErrorCode =
  ErrorCode | 'timeout' | 'network_unavailable' | 'unexpected_response';

const TRANSIENT_CODES: ReadonlySet<ApiErrorCode> = new Set([
  'timeout',
  'network_unavailable',
  'unexpected_response',
  'rate_limited',
  'internal_error',
  'service_unavailable',
  'billing_unavailable',
  // The same request succeeds after the user signs in again.
  'unauthorized',
]);

export class ApiError extends Error {
  readonly code: ApiErrorCode;

  constructor(code: ApiErrorCode, message: string) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
  }
}

/** Returns undefined for a value that is not an ApiError. */
export function getErrorCode(error: unknown): ApiErrorCode | undefined {
  return error instanceof ApiError ? error.code : undefined;
}

/** True when the server refused the request itself, so that a retry cannot succeed. */
export function isPermanentRefusal(error: unknown): error is ApiError {
  return error instanceof ApiError && !TRANSIENT_CODES.has(error.code);
}
