/** Returns the build's SERVER_URL without a trailing slash. Throws if the build must not use it. */
export function parseServerUrl(
  value: string | undefined,
  { isCleartextAllowed }: { isCleartextAllowed: boolean },
): string {
  if (!value || !/^https?:\/\/\S+$/.test(value)) {
    throw new Error(`SERVER_URL in the build's .env file must be a URL, but is "${value ?? ''}".`);
  }
  if (!isCleartextAllowed && !value.startsWith('https://')) {
    throw new Error(`SERVER_URL must use https in a release build, but is "${value}".`);
  }
  return value.replace(/\/+$/, '');
}
