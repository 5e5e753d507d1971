import { SettingsContext, useRequiredContext } from '../context/contexts';

export function useSettings() {
  return useRequiredContext(SettingsContext);
}
