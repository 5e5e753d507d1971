export interface Tokens {
  sessionToken: string;
  refreshToken: string;
}

/** Secure storage for the signed-in user's tokens. On iOS its content survives a reinstall. */
export interface TokenStore {
  loadTokens(): Promise<Tokens | null>;
  saveTokens(tokens: Tokens): Promise<void>;
  clearTokens(): Promise<void>;
}
