import {closeCodes} from '../../../src/entities/guild/api/LiveConnection';
import type {LiveEvent, LiveSubscribeMessage} from '../../../src/shared/api';
import type {Socket, SocketListeners} from '../../../src/shared/services';
import type {ApiState} from '../state';
import {listUserGuilds, type LiveSubscription} from './state';

const NORMAL_CLOSE_CODE = 1000;

/** The in-memory `GET /live`. */
export function openLiveSocket(
  state: ApiState,
  listeners: SocketListeners,
): Socket {
  const openTimer = setTimeout(listeners.onOpen, 0);
  return {
    send: text => subscribe(state, JSON.parse(text), listeners),
    close: () => {
      clearTimeout(openTimer);
      closeLiveSockets(
        state,
        NORMAL_CLOSE_CODE,
        subscription => subscription.listeners === listeners,
      );
    },
  };
}

export function publishEvent(state: ApiState, event: LiveEvent): void {
  for (const {guildId, listeners} of state.guilds.subscriptions) {
    if (guildId === event.guildId) {
      listeners.onMessage(JSON.stringify(event));
    }
  }
}

/** Closes the subscriptions that `isSelected` accepts; all by default. */
export function closeLiveSockets(
  {guilds}: ApiState,
  closeCode: number,
  isSelected: (subscription: LiveSubscription) => boolean = () => true,
): void {
  for (const subscription of [...guilds.subscriptions].filter(isSelected)) {
    guilds.subscriptions.delete(subscription);
    subscription.listeners.onClose(closeCode);
  }
}

function subscribe(
  {accessTokens, guilds}: ApiState,
  {accessToken, guildId}: LiveSubscribeMessage,
  listeners: SocketListeners,
): void {
  const userId = accessTokens.get(accessToken);
  if (userId === undefined) {
    listeners.onClose(closeCodes.tokenRejected);
  } else if (listUserGuilds(guilds, userId).some(({id}) => id === guildId)) {
    guilds.subscriptions.add({guildId, userId, listeners});
    listeners.onMessage(
      JSON.stringify({type: 'subscribed', guildId} satisfies LiveEvent),
    );
  } else {
    listeners.onClose(closeCodes.notInGuild);
  }
}
