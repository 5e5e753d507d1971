// Device storage of a session: `session`, and `user/USER_ID/ORGANIZATION_ID/...` for its data.
import type { KeyValueStorage } from '../../platform/storage/types';
import { loadQueueState } from '../alerts/AlertActionQueue';
import { CACHE_KEY_PREFIX } from '../cache/queryStorage';
import { loadValue, reportStorageError, saveValue } from '../jsonStorage';
import { ScopedStorage } from '../ScopedStorage';
import type { Account } from './account';

const SESSION_KEY = 'session';
const SESSION_FORMAT_VERSION = 1;
const USER_KEY_PREFIX = 'user/';

interface StoredSession {
  account: Account;
  organizationId: string | null;
  clockOffsetMs: number;
}

export function getOrganizationKeyPrefix(userId: string, organizationId: string): string {
  return `${USER_KEY_PREFIX}${userId}/${organizationId}/`;
}

export function loadSession(storage: KeyValueStorage): Promise<StoredSession | null> {
  return loadValue<StoredSession>(storage, SESSION_KEY, SESSION_FORMAT_VERSION);
}

export function saveSession(storage: KeyValueStorage, session: StoredSession): Promise<void> {
  return saveValue(storage, SESSION_KEY, SESSION_FORMAT_VERSION, session);
}

/** Counts the stored alert actions that have not been sent, in all of the user's organizations. */
export async function countUnsentAlertActions(
  storage: KeyValueStorage,
  account: Account,
): Promise<number> {
  const queueStates = await Promise.all(
    account.organizations.map(({ id }) =>
      loadQueueState(new ScopedStorage(storage, getOrganizationKeyPrefix(account.me.id, id))),
    ),
  );
  return queueStates.flatMap(state => state?.actions ?? []).length;
}

export function eraseAllUserData(storage: KeyValueStorage): Promise<void> {
  return eraseKeys(storage, key => key === SESSION_KEY || key.startsWith(USER_KEY_PREFIX));
}

/** Leaves the unsent alert actions, which the same user can still send after signing in again. */
export function eraseSessionAndCaches(storage: KeyValueStorage): Promise<void> {
  return eraseKeys(storage, key => key === SESSION_KEY || isCacheKey(key));
}

export function eraseCaches(storage: KeyValueStorage): Promise<void> {
  return eraseKeys(storage, isCacheKey);
}

/** Erases the data of other users, and of organizations that `account` does not belong to. */
export function eraseInaccessibleData(storage: KeyValueStorage, account: Account): Promise<void> {
  const prefixes = account.organizations.map(organization =>
    getOrganizationKeyPrefix(account.me.id, organization.id),
  );
  return eraseKeys(
    storage,
    key => key.startsWith(USER_KEY_PREFIX) && !prefixes.some(prefix => key.startsWith(prefix)),
  );
}

function isCacheKey(key: string): boolean {
  return key.includes(`/${CACHE_KEY_PREFIX}`);
}

async function eraseKeys(storage: KeyValueStorage, shouldErase: (key: string) => boolean) {
  try {
    const keys = (await storage.getAllKeys()).filter(shouldErase);
    if (keys.length > 0) {
      await storage.removeMany(keys);
    }
  } catch (error) {
    reportStorageError(error);
  }
}
