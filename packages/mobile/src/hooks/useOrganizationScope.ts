import { OrganizationScopeContext, useRequiredContext } from '../context/contexts';

export function useOrganizationScope() {
  return useRequiredContext(OrganizationScopeContext);
}
