import { SessionManagerContext, useRequiredContext } from '../context/contexts';

export function useSessionManager() {
  return useRequiredContext(SessionManagerContext);
}
