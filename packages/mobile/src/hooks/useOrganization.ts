import { findOrganization } from '../services/session/account';
import type { Organization } from '../services/types';
import { useAccount } from './useAccount';
import { useOrganizationScope } from './useOrganizationScope';

/** Returns the active organization, with the user's role in it. */
export function useOrganization(): Organization {
  const { organizationId } = useOrganizationScope();
  const organization = findOrganization(useAccount(), organizationId);
  if (!organization) {
    throw new Error(`The account has no organization with id ${organizationId}.`);
  }
  return organization;
}
