export interface SessionTokens {
  accessToken: string;
  refreshToken: string;
}

export interface TokenStorage {
  /** Resolves with null when no entry exists or the entry is unreadable. */
  loadTokens(): Promise<SessionTokens | null>;
  saveTokens(tokens: SessionTokens): Promise<void>;
  clearTokens(): Promise<void>;
}
