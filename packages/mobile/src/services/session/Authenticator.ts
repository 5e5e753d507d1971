import type { Tokens } from '../../platform/tokenStore/types';
import { type ApiClient, type Authorize, createApiClient } from '../api/apiClient';
import { hasErrorCode } from '../api/ApiError';
import { readData } from '../api/readData';

export type SessionEndReason = 'expired' | 'disabled';

interface AuthenticatorOptions {
  serverUrl: string;
  tokens: Tokens;
  onTokensChange?: (tokens: Tokens) => void;
  /** Called only when the server refuses the session, never because it is unreachable. */
  onSessionEnd?: (reason: SessionEndReason) => void;
}

/** Holds one sign-in's tokens, and renews the session token when the server refuses it. */
export class Authenticator {
  private tokens: Tokens;
  private pendingRefresh: Promise<void> | null = null;
  private readonly anonymousApi: ApiClient;

  constructor(private readonly options: AuthenticatorOptions) {
    this.tokens = options.tokens;
    this.anonymousApi = createApiClient(options.serverUrl);
  }

  getSessionToken(): string {
    return this.tokens.sessionToken;
  }

  readonly authorize: Authorize = async send => {
    const sendWithCurrentToken = () =>
      send({ Authorization: `Bearer ${this.getSessionToken()}` }).catch((error: unknown) => {
        if (hasErrorCode(error, 'account_disabled')) {
          this.options.onSessionEnd?.('disabled');
        }
        throw error;
      });

    const sessionToken = this.getSessionToken();
    try {
      return await sendWithCurrentToken();
    } catch (error) {
      if (!hasErrorCode(error, 'invalid_token')) {
        throw error;
      }
      await this.replaceSessionToken(sessionToken);
      return sendWithCurrentToken();
    }
  };

  /** Renews `refusedToken`. All callers that were refused the same token share one request. */
  async replaceSessionToken(refusedToken: string): Promise<void> {
    if (refusedToken === this.getSessionToken()) {
      this.pendingRefresh ??= this.refreshSessionToken().finally(() => {
        this.pendingRefresh = null;
      });
      await this.pendingRefresh;
    }
  }

  async revokeRefreshToken(): Promise<void> {
    const { refreshToken } = this.tokens;
    await this.anonymousApi.POST('/auth/logout', { body: { refreshToken } });
  }

  private async refreshSessionToken(): Promise<void> {
    const { refreshToken } = this.tokens;
    try {
      const { sessionToken } = await readData(
        this.anonymousApi.POST('/auth/refresh', { body: { refreshToken } }),
      );
      this.tokens = { sessionToken, refreshToken };
      this.options.onTokensChange?.(this.tokens);
    } catch (error) {
      if (hasErrorCode(error, 'invalid_token')) {
        this.options.onSessionEnd?.('expired');
      } else if (hasErrorCode(error, 'account_disabled')) {
        this.options.onSessionEnd?.('disabled');
      }
      throw error;
    }
  }
}
