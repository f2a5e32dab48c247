import type { SessionTokens, TokenStorage } from '../device/tokenStorage';

/** Keeps the tokens in memory after the first read, since each keychain read decrypts. */
export function createTokenCache(storage: TokenStorage): TokenStorage {
  let cachedTokens: SessionTokens | null | undefined;
  return {
    async loadTokens() {
      if (cachedTokens === undefined) {
        cachedTokens = await storage.loadTokens();
      }
      return cachedTokens;
    },
    saveTokens(tokens) {
      cachedTokens = tokens;
      return storage.saveTokens(tokens);
    },
    clearTokens() {
      cachedTokens = null;
      return storage.clearTokens();
    },
  };
}
