import type { OrganizationScope } from '../OrganizationScope';
import type { Organization } from '../types';
import type { Account } from './account';
import type { SessionEndReason } from './Authenticator';

export type Session =
  | { status: 'restoring'; scope?: undefined }
  | {
      status: 'signedOut';
      /** Set if the server ended the session, with the e-mail to offer again. */
      reason?: SessionEndReason;
      email?: string;
      scope?: undefined;
    }
  | {
      status: 'choosingOrganization';
      account: Account;
      /** The organization that was open when the user was removed from it. */
      removedOrganization?: Organization;
      scope?: undefined;
    }
  | { status: 'signedIn'; account: Account; scope: OrganizationScope };
