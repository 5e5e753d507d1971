import { ApiError } from '../services/api/ApiError';

const MESSAGES_BY_CODE: Partial<Record<string, string>> = {
  network_error: 'You’re offline. Check your connection and try again.',
  bad_credentials: 'Wrong e-mail or password.',
  account_disabled: 'This account is disabled. Ask your administrator to turn it back on.',
  login_locked: 'Too many failed attempts. Wait a few minutes, then try again.',
  admin_required: 'Only an administrator can change this.',
  not_found: 'This is no longer available. It may have been removed in the web console.',
};

/** Describes a failed request in the user's words. */
export function getErrorMessage(error: unknown): string {
  return getMessageForCode(error instanceof ApiError ? error.code : 'unknown');
}

export function getMessageForCode(code: string): string {
  return MESSAGES_BY_CODE[code] ?? 'Something went wrong. Try again in a moment.';
}
