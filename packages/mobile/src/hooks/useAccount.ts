import { AccountContext, useRequiredContext } from '../context/contexts';

export function useAccount() {
  return useRequiredContext(AccountContext);
}
