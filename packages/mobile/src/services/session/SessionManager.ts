import { replaceEqualDeep } from '@tanstack/react-query';
import { createStore } from 'zustand/vanilla';

import type { Platform } from '../../platform/Platform';
import type { Tokens } from '../../platform/tokenStore/types';
import { type ApiClient, createApiClient } from '../api/apiClient';
import { readData } from '../api/readData';
import { reportStorageError } from '../jsonStorage';
import { OrganizationScope } from '../OrganizationScope';
import { serverClock } from '../serverClock';
import type { Me, Organization } from '../types';
import { type Account, fetchAccount, findOrganization } from './account';
import { Authenticator, type SessionEndReason } from './Authenticator';
import type { Session } from './Session';
import { SessionRevoker } from './SessionRevoker';
import {
  eraseAllUserData,
  eraseInaccessibleData,
  eraseSessionAndCaches,
  loadSession,
  saveSession,
} from './sessionStorage';

/** Moves the app between the states of `Session`, and stores or erases its data on the way. */
export class SessionManager {
  readonly store = createStore<Session>(() => ({ status: 'restoring' }));

  private authenticator: Authenticator | null = null;
  /** Increases with every change of session, so that the result of slower, earlier work is dropped. */
  private revision = 0;

  /** The scope whose cache is being restored. A later switch or a sign-out abandons it. */
  private openingScope: OrganizationScope | null = null;
  private readonly revoker: SessionRevoker;

  constructor(private readonly platform: Platform) {
    this.revoker = new SessionRevoker(platform.config.serverUrl, platform.tokenStore);
  }

  /** Restores the stored session without the network. Returns the function that stops it. */
  start(): () => void {
    void this.restoreSession();
    const unsubscribeFromClock = serverClock.subscribe(() => {
      this.storeSession();
    });
    const unsubscribeFromNetwork = this.platform.connectivity.subscribe(() => {
      void this.revoker.retryRevocation();
    });
    return () => {
      unsubscribeFromClock();
      unsubscribeFromNetwork();
      this.authenticator = null;
      this.setSession({ status: 'restoring' });
    };
  }

  getAccount(): Account | undefined {
    const session = this.store.getState();
    return 'account' in session ? session.account : undefined;
  }

  async signIn(email: string, password: string): Promise<void> {
    const { config, storage, tokenStore } = this.platform;
    const tokens = await readData(
      createApiClient(config.serverUrl).POST('/auth/login', { body: { email, password } }),
    );
    const authenticator = this.createAuthenticator(tokens);
    const account = await fetchAccount(this.createAccountApi(authenticator));
    await eraseInaccessibleData(storage, account);
    await this.revoker.finishRevocation();
    await tokenStore.saveTokens(tokens);
    this.authenticator = authenticator;

    const [firstOrganization, ...otherOrganizations] = account.organizations;
    if (firstOrganization && otherOrganizations.length === 0) {
      await this.openOrganization(authenticator, account, firstOrganization.id);
    } else {
      this.setSession({ status: 'choosingOrganization', account });
    }
  }

  async selectOrganization(organizationId: string): Promise<void> {
    const { authenticator } = this;
    const account = this.getAccount();
    if (authenticator && account) {
      await this.openOrganization(authenticator, account, organizationId);
      // Every request names its organization, so the switch also works while this call fails.
      await this.createAccountApi(authenticator)
        .PATCH('/me', { body: { activeOrgId: organizationId } })
        .catch(() => undefined);
    }
  }

  /** Erases the phone first, so that signing out works offline and does not wait for the server. */
  signOut(): Promise<void> {
    return this.endSession({ status: 'signedOut' }, eraseAllUserData);
  }

  /** Refetches the user and the memberships. A failure keeps the known ones. */
  async refreshAccount(): Promise<void> {
    const { authenticator, revision } = this;
    const account =
      authenticator && (await fetchAccount(this.createAccountApi(authenticator)).catch(() => null));
    if (account && revision === this.revision) {
      this.updateAccount(() => account);
    }
  }

  updateMe(userId: string, changes: Partial<Me>): void {
    this.updateAccount(account =>
      account.me.id === userId ? { ...account, me: { ...account.me, ...changes } } : account,
    );
  }

  updateOrganization(organization: Organization): void {
    this.updateAccount(account => ({
      ...account,
      organizations: account.organizations.map(other =>
        other.id === organization.id ? organization : other,
      ),
    }));
  }

  private updateAccount(update: (account: Account) => Account): void {
    const session = this.store.getState();
    if (!('account' in session)) {
      return;
    }
    const account = replaceEqualDeep(session.account, update(session.account));
    if (account === session.account) {
      return;
    }
    if (session.status === 'signedIn' && !findOrganization(account, session.scope.organizationId)) {
      const removedOrganization = findOrganization(session.account, session.scope.organizationId);
      this.setSession({ status: 'choosingOrganization', account, removedOrganization });
    } else {
      this.setSession({ ...session, account });
    }
    void eraseInaccessibleData(this.platform.storage, account);
  }

  private async restoreSession(): Promise<void> {
    const { storage, tokenStore } = this.platform;
    const { revision } = this;
    const stored = await loadSession(storage);
    // Tokens without a stored session are from an offline sign-out or a previous install.
    const tokens = stored && (await tokenStore.loadTokens().catch(reportStorageError));
    if (revision !== this.revision) {
      return;
    }
    if (!stored || !tokens) {
      await this.endSession({ status: 'signedOut' }, eraseSessionAndCaches);
      return;
    }

    serverClock.setState({ offsetMs: stored.clockOffsetMs });
    this.authenticator = this.createAuthenticator(tokens);
    if (stored.organizationId === null) {
      this.setSession({ status: 'choosingOrganization', account: stored.account });
    } else {
      await this.openOrganization(this.authenticator, stored.account, stored.organizationId);
    }
  }

  private async openOrganization(
    authenticator: Authenticator,
    account: Account,
    organizationId: string,
  ): Promise<void> {
    const scope = new OrganizationScope({
      platform: this.platform,
      authenticator,
      userId: account.me.id,
      organizationId,
      refreshAccount: () => this.refreshAccount(),
      onAccessRemoved: () => {
        this.removeOrganization(organizationId);
      },
    });
    this.openingScope = scope;
    await scope.restoreCache();
    const currentAccount = this.getAccount() ?? account;
    if (
      scope === this.openingScope &&
      authenticator === this.authenticator &&
      findOrganization(currentAccount, organizationId)
    ) {
      scope.startSync();
      this.setSession({ status: 'signedIn', account: currentAccount, scope });
    } else {
      scope.close();
    }
  }

  private removeOrganization(organizationId: string): void {
    this.updateAccount(account => ({
      ...account,
      organizations: account.organizations.filter(({ id }) => id !== organizationId),
    }));
  }

  private createAuthenticator(tokens: Tokens): Authenticator {
    const authenticator: Authenticator = new Authenticator({
      serverUrl: this.platform.config.serverUrl,
      tokens,
      onTokensChange: newTokens => {
        if (authenticator === this.authenticator) {
          this.platform.tokenStore.saveTokens(newTokens).catch(reportStorageError);
        }
      },
      onSessionEnd: reason => {
        if (authenticator === this.authenticator) {
          void this.handleSessionEnd(reason);
        }
      },
    });
    return authenticator;
  }

  private createAccountApi(authenticator: Authenticator): ApiClient {
    return createApiClient(this.platform.config.serverUrl, authenticator.authorize);
  }

  private handleSessionEnd(reason: SessionEndReason): Promise<void> {
    return this.endSession(
      { status: 'signedOut', reason, email: this.getAccount()?.me.email },
      reason === 'expired' ? eraseSessionAndCaches : eraseAllUserData,
    );
  }

  private async endSession(session: Session, eraseData: typeof eraseAllUserData): Promise<void> {
    this.authenticator = null;
    this.setSession(session);
    await Promise.all([eraseData(this.platform.storage), this.revoker.startRevocation()]);
  }

  private setSession(session: Session): void {
    const previousScope = this.store.getState().scope;
    this.revision += 1;
    this.store.setState(session, true);
    if (previousScope !== session.scope) {
      previousScope?.close();
    }
    this.storeSession();
  }

  private storeSession(): void {
    const account = this.getAccount();
    if (account) {
      void saveSession(this.platform.storage, {
        account,
        organizationId: this.store.getState().scope?.organizationId ?? null,
        clockOffsetMs: serverClock.getState().offsetMs,
      });
    }
  }
}
