import { ModeContext, useRequiredContext } from '../context/contexts';

export function useMode() {
  return useRequiredContext(ModeContext);
}
