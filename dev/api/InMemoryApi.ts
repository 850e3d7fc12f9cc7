import type {ErrorCode} from '../../src/shared/api';
import {createRefusalResponse, createSuccessResponse} from './responses';
import {Refusal, type ResponseBody, type RouteName} from './route';
import {handleRequest, type ParsedRequest, parseRequest} from './router';
import {type ApiState, createApiState} from './state';

/** Answers instead of a route. `handle` runs the route itself. */
export type Interceptor = (
  handle: () => Response,
) => Response | Promise<Response>;

/**
 * The server's routes on in-memory state, as a `fetch` function. Ratings and
 * schedules are scripted, because their rules exist only in the Go server.
 *
 * Each method that changes a route's behavior returns the function that restores it.
 */
export class InMemoryApi {
  readonly state: ApiState = createApiState();
  /** Every request received, in order. */
  readonly requests: ParsedRequest[] = [];
  private readonly interceptors = new Map<RouteName, Interceptor>();

  async fetch(request: Request): Promise<Response> {
    const parsedRequest = await parseRequest(request);
    this.requests.push(parsedRequest);
    const handle = (): Response => handleRequest(this.state, parsedRequest);
    const interceptor = this.interceptors.get(parsedRequest.route);
    return interceptor
      ? Promise.race([interceptor(handle), rejectOnAbort(request.signal)])
      : handle();
  }

  listRequests(route: RouteName): ParsedRequest[] {
    return this.requests.filter(request => request.route === route);
  }

  interceptRoute(route: RouteName, interceptor: Interceptor): () => void {
    this.interceptors.set(route, interceptor);
    return () => this.interceptors.delete(route);
  }

  stubRoute<Name extends RouteName>(
    route: Name,
    body: ResponseBody<Name>,
  ): () => void {
    return this.interceptRoute(route, () => createSuccessResponse(body));
  }

  refuseRoute(route: RouteName, code: ErrorCode): () => void {
    return this.interceptRoute(route, () =>
      createRefusalResponse(new Refusal(code)),
    );
  }

  /** Holds each request, and handles it once the route is restored. */
  stallRoute(route: RouteName): () => void {
    const heldRequests: Array<() => void> = [];
    const restoreRoute = this.interceptRoute(
      route,
      handle =>
        new Promise(resolve => heldRequests.push(() => resolve(handle()))),
    );
    return () => {
      restoreRoute();
      heldRequests.splice(0).forEach(resumeRequest => resumeRequest());
    };
  }

  /** Handles the next request, then drops the connection instead of responding. */
  loseNextResponse(route: RouteName): () => void {
    const restoreRoute = this.interceptRoute(route, handle => {
      restoreRoute();
      handle();
      throw new TypeError('Network request failed');
    });
    return restoreRoute;
  }
}

function rejectOnAbort(signal: AbortSignal): Promise<never> {
  return new Promise((_, reject) =>
    signal.addEventListener('abort', () => reject(new Error('Aborted'))),
  );
}
