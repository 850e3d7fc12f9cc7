import type {
  AccessTokenSource,
  LiveEvent,
  LiveSubscribeMessage,
} from '../../../shared/api';
import type {OpenSocket, Socket} from '../../../shared/services';

export const closeCodes = {tokenRejected: 4401, notInGuild: 4404};

const FIRST_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 30_000;

interface LiveConnectionOptions {
  apiUrl: string;
  guildId: string;
  openSocket: OpenSocket;
  tokenSource: AccessTokenSource;
  onEvent: (event: LiveEvent) => void;
  /** Called when the user is not in the guild. The connection then stays closed. */
  onAccessLost: () => void;
}

/**
 * Doubles with each failure. `jitter`, from 0 to 1, shortens the delay by up to
 * half, so that the clients of a restarted server do not return at once.
 */
export function computeReconnectDelayMs(
  failureCount: number,
  jitter: number,
): number {
  const delayMs = Math.min(
    FIRST_RECONNECT_DELAY_MS * 2 ** failureCount,
    MAX_RECONNECT_DELAY_MS,
  );
  return delayMs * (1 - jitter / 2);
}

/** A subscription to one guild's events, which reconnects until it is closed. */
export class LiveConnection {
  private readonly options: LiveConnectionOptions;
  private socket: Socket | null = null;
  private reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  private rejectedToken: string | null = null;
  private failureCount = 0;
  private isClosed = false;

  constructor(options: LiveConnectionOptions) {
    this.options = options;
  }

  async connect(): Promise<void> {
    try {
      const accessToken = await this.getAccessToken();
      if (!this.isClosed) {
        this.subscribe(accessToken);
      }
    } catch {
      this.scheduleReconnect();
    }
  }

  close(): void {
    this.isClosed = true;
    clearTimeout(this.reconnectTimer);
    this.socket?.close();
    this.socket = null;
  }

  private async getAccessToken(): Promise<string> {
    const {tokenSource} = this.options;
    if (this.rejectedToken === null) {
      return tokenSource.getAccessToken();
    }
    const accessToken = await tokenSource.renewAccessToken(this.rejectedToken);
    this.rejectedToken = null;
    return accessToken;
  }

  private subscribe(accessToken: string): void {
    const {apiUrl, guildId, openSocket} = this.options;
    const message: LiveSubscribeMessage = {accessToken, guildId};
    this.socket = openSocket(`${apiUrl.replace(/^http/, 'ws')}/live`, {
      onOpen: () => this.socket?.send(JSON.stringify(message)),
      onMessage: text => this.handleEvent(JSON.parse(text)),
      onClose: closeCode => this.handleClose(closeCode, accessToken),
    });
  }

  private handleEvent(event: LiveEvent): void {
    if (!this.isClosed) {
      this.failureCount = 0;
      this.options.onEvent(event);
    }
  }

  private handleClose(
    closeCode: number | undefined,
    accessToken: string,
  ): void {
    this.socket = null;
    if (this.isClosed) {
      return;
    }
    if (closeCode === closeCodes.notInGuild) {
      this.options.onAccessLost();
      return;
    }
    if (closeCode === closeCodes.tokenRejected) {
      this.rejectedToken = accessToken;
    }
    this.scheduleReconnect();
  }

  private scheduleReconnect(): void {
    if (!this.isClosed) {
      const delayMs = computeReconnectDelayMs(this.failureCount, Math.random());
      this.failureCount += 1;
      this.reconnectTimer = setTimeout(() => this.connect(), delayMs);
    }
  }
}
