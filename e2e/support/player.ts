import {randomBytes} from 'node:crypto';

import type {DevServerClient} from '../../dev/DevServerClient';
import {createApiClient, type ApiClient} from '../../src/shared/api/client';
import {
  addAuthorization,
  createTransport,
} from '../../src/shared/api/transport';

export interface Player {
  id: string;
  email: string;
  displayName: string;
  /** Has its own session, and rejects with an ApiError unless the status is 2xx. */
  api: ApiClient;
}

export function createUniqueEmail(): string {
  return `${randomBytes(6).toString('hex')}@example.com`;
}

/** Creates an account with a display name and no history. */
export async function registerPlayer(
  devServer: DevServerClient,
  displayName = `player_${randomBytes(3).toString('hex')}`,
): Promise<Player> {
  const email = createUniqueEmail();
  let tokens = await devServer.signIn(email);
  const transport = addAuthorization(createTransport(fetch), {
    getAccessToken: async () => tokens.accessToken,
    // A move of the server's clock can expire both tokens.
    renewAccessToken: async () => {
      tokens = await devServer.signIn(email);
      return tokens.accessToken;
    },
  });
  const api = createApiClient(devServer.url, transport);
  await api.POST('/me/display-name', {body: {displayName}});
  return {id: tokens.userId, email, displayName, api};
}
