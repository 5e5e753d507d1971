import type { ApiClient } from '../api/apiClient';
import { readData } from '../api/readData';
import type { Me, Organization } from '../types';

/** What belongs to the user, whichever organization is open. */
export interface Account {
  me: Me;
  organizations: Organization[];
}

export async function fetchAccount(api: ApiClient): Promise<Account> {
  const [me, organizations] = await Promise.all([
    readData(api.GET('/me')),
    readData(api.GET('/orgs')),
  ]);
  return { me, organizations };
}

export function findOrganization(account: Account, organizationId: string | null) {
  return account.organizations.find(organization => organization.id === organizationId);
}
