import {match} from 'path-to-regexp';

import {accountRoutes} from './account';
import {authenticate, authRoutes} from './auth';
import {fileRoutes} from './files';
import {guildRoutes} from './guilds';
import {membershipRoutes} from './membership';
import {playRoutes} from './play';
import {ratingRoutes} from './ratings';
import {createRefusalResponse, createSuccessResponse} from './responses';
import {Refusal, type RouteName, type Routes} from './route';
import type {ApiAccount, ApiState} from './state';

const routes: Routes = {
  ...authRoutes,
  ...accountRoutes,
  ...fileRoutes,
  ...membershipRoutes,
  ...playRoutes,
  ...ratingRoutes,
  ...guildRoutes,
};

const routeMatchers = (Object.keys(routes) as RouteName[]).map(route => ({
  route,
  matchRequestLine: match(route.replace(/\{(\w+)\}/g, ':$1')),
}));

export interface ParsedRequest {
  route: RouteName;
  path: object;
  query: Record<string, string>;
  body: unknown;
  accessToken: string | undefined;
}

export async function parseRequest(request: Request): Promise<ParsedRequest> {
  const url = new URL(request.url);
  const requestLine = `${request.method} ${url.pathname}`;
  for (const {route, matchRequestLine} of routeMatchers) {
    const routeMatch = matchRequestLine(requestLine);
    if (routeMatch) {
      return {
        route,
        path: routeMatch.params,
        query: Object.fromEntries(url.searchParams),
        body: await readBody(request),
        accessToken: request.headers
          .get('Authorization')
          ?.replace('Bearer ', ''),
      };
    }
  }
  throw new Error(`in-memory API has no route for ${requestLine}`);
}

export function handleRequest(
  state: ApiState,
  {route, accessToken, ...input}: ParsedRequest,
): Response {
  // Each handler is typed by its own route, which the union of routes cannot express.
  const handler = routes[route] as (request: object) => unknown;
  try {
    return createSuccessResponse(
      handler({
        ...input,
        state,
        get account(): ApiAccount {
          return authenticate(state, accessToken);
        },
      }),
    );
  } catch (error) {
    if (error instanceof Refusal) {
      return createRefusalResponse(error);
    }
    throw error;
  }
}

async function readBody(request: Request): Promise<unknown> {
  const contentType = request.headers.get('Content-Type');
  if (contentType === null) {
    return undefined;
  }
  return contentType === 'application/json'
    ? JSON.parse(await request.text())
    : request.blob();
}
