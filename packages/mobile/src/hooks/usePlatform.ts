import { PlatformContext, useRequiredContext } from '../context/contexts';

export function usePlatform() {
  return useRequiredContext(PlatformContext);
}
