import { type ReactNode, useEffect, useState } from 'react';

import { usePlatform } from '../hooks/usePlatform';
import { SessionManager } from '../services/session/SessionManager';
import { SessionManagerContext } from './contexts';

interface SessionProviderProps {
  children: ReactNode;
}

export function SessionProvider({ children }: SessionProviderProps) {
  const platform = usePlatform();
  const [sessionManager] = useState(() => new SessionManager(platform));

  useEffect(() => sessionManager.start(), [sessionManager]);

  return <SessionManagerContext value={sessionManager}>{children}</SessionManagerContext>;
}
