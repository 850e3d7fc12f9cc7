import {
  type AccessTokenSource,
  type ApiClient,
  ApiError,
  getErrorCode,
  readData,
  type TokenPair,
} from '../../../shared/api';
import type {TokenStorage} from '../../../shared/services';
import type {AccountStorage} from './accountStorage';
import type {SessionEndReason} from './sessionSlice';

interface TokenManagerOptions {
  userId: string;
  tokenStorage: TokenStorage;
  accountStorage: AccountStorage;
  /** A client that sends no access token. */
  publicApi: ApiClient;
  /** Called when the session ends other than by a sign-out. */
  onEnd: (reason: SessionEndReason) => void;
}

/**
 * Holds the tokens of one session. After the session ends it yields no token,
 * so a late request cannot be sent as the next user.
 */
export class TokenManager implements AccessTokenSource {
  private readonly options: TokenManagerOptions;
  private tokens: TokenPair | null = null;
  private pendingRefresh: Promise<string> | null = null;
  private hasEnded = false;

  constructor(options: TokenManagerOptions) {
    this.options = options;
  }

  async getAccessToken(): Promise<string> {
    const tokens = await this.getTokens();
    return tokens.accessToken;
  }

  async renewAccessToken(rejectedToken: string): Promise<string> {
    const tokens = await this.getTokens();
    if (tokens.accessToken !== rejectedToken) {
      return tokens.accessToken;
    }
    this.pendingRefresh ??= this.refreshTokens(tokens).finally(() => {
      this.pendingRefresh = null;
    });
    return this.pendingRefresh;
  }

  /** Removes the tokens from the device, and revokes them if the server is reachable. */
  async revokeTokens(): Promise<void> {
    const {refreshToken} = await this.getTokens();
    await this.discardTokens();
    // Signing out works offline: a discarded token that is not revoked expires unused.
    this.options.publicApi
      .POST('/auth/sign-out', {body: {refreshToken}})
      .catch(() => undefined);
  }

  /** Erases a deleted account from the device. The tokens go last, so an interrupted erasure is repeated. */
  async eraseAccount(): Promise<void> {
    await this.options.accountStorage.eraseAll();
    await this.endSession('deleted');
  }

  private async getTokens(): Promise<TokenPair> {
    this.tokens ??= await this.options.tokenStorage.load();
    if (this.hasEnded || this.tokens?.userId !== this.options.userId) {
      throw this.createEndedError();
    }
    return this.tokens;
  }

  private async refreshTokens({refreshToken}: TokenPair): Promise<string> {
    const {publicApi, tokenStorage} = this.options;
    try {
      const tokens = await readData(
        publicApi.POST('/auth/refresh', {body: {refreshToken}}),
      );
      if (this.hasEnded) {
        throw this.createEndedError();
      }
      await tokenStorage.save(tokens);
      this.tokens = tokens;
      return tokens.accessToken;
    } catch (error) {
      // A timeout or a server failure keeps the session.
      if (getErrorCode(error) === 'unauthorized') {
        await this.endSession('expired');
      } else if (getErrorCode(error) === 'account_deleted') {
        await this.eraseAccount();
      }
      throw error;
    }
  }

  private async endSession(reason: SessionEndReason): Promise<void> {
    if (!this.hasEnded) {
      await this.discardTokens();
      this.options.onEnd(reason);
    }
  }

  private async discardTokens(): Promise<void> {
    this.hasEnded = true;
    try {
      await this.options.tokenStorage.clear();
    } catch (error) {
      // The tokens are still stored, so the session continues.
      this.hasEnded = false;
      throw error;
    }
  }

  private createEndedError(): ApiError {
    return new ApiError(
      'unauthorized',
      `session of userId=${this.options.userId} has ended`,
    );
  }
}
