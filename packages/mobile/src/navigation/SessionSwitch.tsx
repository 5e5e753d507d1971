import { useStore } from 'zustand';

import { OrganizationProvider } from '../context/OrganizationProvider';
import { useSessionManager } from '../hooks/useSessionManager';
import { ChooseOrganizationScreen } from '../screens/auth/ChooseOrganizationScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { SignedInRoot } from './SignedInRoot';

/** Shows the part of the app that the session allows. */
export function SessionSwitch() {
  const session = useStore(useSessionManager().store);
  switch (session.status) {
    case 'restoring':
      return null;
    case 'signedOut':
      return <SignInScreen endReason={session.reason} initialEmail={session.email} />;
    case 'choosingOrganization':
      return (
        <ChooseOrganizationScreen
          organizations={session.account.organizations}
          lastUsedOrganizationId={session.account.me.activeOrgId}
          removedOrganization={session.removedOrganization}
        />
      );
    case 'signedIn':
      // The key discards every screen, toast and banner of the previous organization in one commit.
      return (
        <OrganizationProvider
          key={session.scope.organizationId}
          account={session.account}
          scope={session.scope}
        >
          <SignedInRoot />
        </OrganizationProvider>
      );
  }
}
