import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import type { OrganizationScope } from '../services/OrganizationScope';
import type { Account } from '../services/session/account';
import { AccountContext, OrganizationScopeContext } from './contexts';
import { ModeProvider } from './ModeProvider';

interface OrganizationProviderProps {
  account: Account;
  scope: OrganizationScope;
  children: ReactNode;
}

export function OrganizationProvider({ account, scope, children }: OrganizationProviderProps) {
  return (
    <AccountContext value={account}>
      <OrganizationScopeContext value={scope}>
        <QueryClientProvider client={scope.queryClient}>
          <ModeProvider>{children}</ModeProvider>
        </QueryClientProvider>
      </OrganizationScopeContext>
    </AccountContext>
  );
}
