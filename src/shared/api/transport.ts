import {ApiError, getErrorCode} from './ApiError';
import type {ErrorBody} from './schema.gen';

export type SendRequest = (request: Request) => Promise<Response>;

export interface AccessTokenSource {
  getAccessToken(): Promise<string>;
  /** Resolves a token newer than `rejectedToken`. Concurrent calls share one refresh. */
  renewAccessToken(rejectedToken: string): Promise<string>;
}

export const REQUEST_TIMEOUT_MS = 10_000;

/** Wraps `fetch` so that it resolves only a 2xx response, and otherwise rejects with an ApiError. */
export function createTransport(fetch: SendRequest): SendRequest {
  return async request => {
    const response = await fetchWithTimeout(fetch, request);
    if (!response.ok) {
      throw await readApiError(response);
    }
    return response;
  };
}

/** Wraps a transport so that it sends the bearer token, and retries once after a refresh. */
export function addAuthorization(
  transport: SendRequest,
  tokenSource: AccessTokenSource,
): SendRequest {
  function sendWithToken(request: Request, token: string): Promise<Response> {
    const authorizedRequest = request.clone();
    authorizedRequest.headers.set('Authorization', `Bearer ${token}`);
    return transport(authorizedRequest);
  }

  return async request => {
    const token = await tokenSource.getAccessToken();
    try {
      return await sendWithToken(request, token);
    } catch (error) {
      if (getErrorCode(error) !== 'unauthorized') {
        throw error;
      }
      return sendWithToken(request, await tokenSource.renewAccessToken(token));
    }
  };
}

async function fetchWithTimeout(
  fetch: SendRequest,
  request: Request,
): Promise<Response> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  try {
    return await fetch(new Request(request, {signal: controller.signal}));
  } catch (error) {
    throw new ApiError(
      controller.signal.aborted ? 'timeout' : 'network_unavailable',
      `${request.method} ${request.url} got no response: ${String(error)}`,
    );
  } finally {
    clearTimeout(timer);
  }
}

async function readApiError(response: Response): Promise<ApiError> {
  const body: unknown = await response.json().catch(() => null);
  return isErrorBody(body)
    ? new ApiError(body.code, body.message)
    : new ApiError(
        'unexpected_response',
        `response with status=${response.status} has no error code`,
      );
}

function isErrorBody(body: unknown): body is ErrorBody {
  return (
    typeof body === 'object' &&
    body !== null &&
    'code' in body &&
    typeof body.code === 'string'
  );
}
