import type { Tokens, TokenStore } from '../../platform/tokenStore/types';
import { createApiClient } from '../api/apiClient';
import { hasErrorCode } from '../api/ApiError';
import { reportStorageError } from '../jsonStorage';
import { Authenticator } from './Authenticator';

/**
 * Ends a session on the server after it has ended on the phone. Its tokens stay in the token store
 * until then, so that a sign-out without a network is completed later. No method rejects.
 */
export class SessionRevoker {
  private isPending = false;
  private lastAttempt = Promise.resolve();

  constructor(
    private readonly serverUrl: string,
    private readonly tokenStore: TokenStore,
  ) {}

  /** Marks the stored tokens as those of an ended session, and makes the first attempt. */
  startRevocation(): Promise<void> {
    this.isPending = true;
    return this.retryRevocation();
  }

  retryRevocation(): Promise<void> {
    this.lastAttempt = this.lastAttempt.then(() => this.revokePendingTokens());
    return this.lastAttempt;
  }

  /** Makes a last attempt. Afterwards the token store is free for a new session's tokens. */
  finishRevocation(): Promise<void> {
    this.lastAttempt = this.retryRevocation().then(() => {
      this.isPending = false;
    });
    return this.lastAttempt;
  }

  private async revokePendingTokens(): Promise<void> {
    if (!this.isPending) {
      return;
    }
    const tokens = await this.tokenStore.loadTokens().catch(reportStorageError);
    if (!tokens || (await this.sendSignOut(tokens))) {
      this.isPending = false;
      await this.tokenStore.clearTokens().catch(reportStorageError);
    }
  }

  /** Resolves to whether `tokens` are now invalid. */
  private async sendSignOut(tokens: Tokens): Promise<boolean> {
    const { serverUrl } = this;
    const authenticator = new Authenticator({ serverUrl, tokens });
    await createApiClient(serverUrl, authenticator.authorize)
      .PATCH('/me', { body: { pushToken: null } })
      .catch(() => undefined);
    return authenticator.revokeRefreshToken().then(
      () => true,
      (error: unknown) => hasErrorCode(error, 'invalid_token'),
    );
  }
}
