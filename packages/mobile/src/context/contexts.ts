// Read these through the hook of the same name in hooks/.
import { type Context, createContext, useContext } from 'react';

import type { Settings } from '../config/settings';
import type { Platform } from '../platform/Platform';
import type { OrganizationScope } from '../services/OrganizationScope';
import type { Account } from '../services/session/account';
import type { SessionManager } from '../services/session/SessionManager';
import type { Mode } from '../services/types';

interface SettingsContextValue {
  settings: Settings;
  updateSettings: (changes: Partial<Settings>) => void;
}

interface ModeContextValue {
  mode: Mode;
  setMode: (mode: Mode) => void;
  availableModes: Mode[];
}

export const PlatformContext = createNamedContext<Platform>('PlatformContext');
export const SettingsContext = createNamedContext<SettingsContextValue>('SettingsContext');
export const SessionManagerContext = createNamedContext<SessionManager>('SessionManagerContext');
export const AccountContext = createNamedContext<Account>('AccountContext');
export const OrganizationScopeContext = createNamedContext<OrganizationScope>(
  'OrganizationScopeContext',
);
export const ModeContext = createNamedContext<ModeContextValue>('ModeContext');

export function useRequiredContext<T>(context: Context<T | null>): T {
  const value = useContext(context);
  if (value === null) {
    throw new Error(`${String(context.displayName)} has no provider above this component.`);
  }
  return value;
}

function createNamedContext<T>(displayName: string): Context<T | null> {
  const context = createContext<T | null>(null);
  context.displayName = displayName;
  return context;
}
