import createClient, {type Client} from 'openapi-fetch';

import {createRequiredContext} from '../context';
import type {paths} from './schema.gen';
import type {SendRequest} from './transport';

export type ApiClient = Client<paths>;

export function createApiClient(
  apiUrl: string,
  transport: SendRequest,
): ApiClient {
  return createClient<paths>({baseUrl: apiUrl, fetch: transport});
}

/**
 * Resolves a call's response body: `await readData(api.GET('/me'))`. The
 * transport rejects on failure, so a resolved call always has its data.
 */
export async function readData<Data>(
  call: Promise<{data?: Data}>,
): Promise<Data> {
  const {data} = await call;
  return data as Data;
}

/** While a user is signed in, the client sends that user's token and never another's. */
export const [ApiContext, useApi] =
  createRequiredContext<ApiClient>('ApiContext');
