import { type ReactNode, useMemo, useState } from 'react';

import { useOrganization } from '../hooks/useOrganization';
import { useSettings } from '../hooks/useSettings';
import { ModeContext } from './contexts';

interface ModeProviderProps {
  children: ReactNode;
}

export function ModeProvider({ children }: ModeProviderProps) {
  const { settings } = useSettings();
  const { modes: availableModes } = useOrganization();
  const [selectedMode, setMode] = useState(settings.defaultMode);
  const mode = availableModes.includes(selectedMode)
    ? selectedMode
    : (availableModes[0] ?? 'fleet');

  const value = useMemo(() => ({ mode, setMode, availableModes }), [mode, availableModes]);

  return <ModeContext value={value}>{children}</ModeContext>;
}
