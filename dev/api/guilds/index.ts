import type {Routes} from '../route';

export type GuildState = Record<string, never>;

export function createGuildState(): GuildState {
  return {};
}

export const guildRoutes: Routes = {};

export function openLiveSocket(
  _state: import('../state').ApiState,
  _listeners: import('../../../src/shared/services').SocketListeners,
): import('../../../src/shared/services').Socket {
  return {send: () => undefined, close: () => undefined};
}
