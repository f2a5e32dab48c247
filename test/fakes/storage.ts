import type { SessionTokens } from '../../src/services/device/tokenStorage';

export function createFakeStorage() {
  const items = new Map<string, string>();

  return {
    items,
    getItem: async (key: string) => items.get(key) ?? null,
    async setItem(key: string, value: string) {
      items.set(key, value);
    },
    async removeItem(key: string) {
      items.delete(key);
    },
  };
}

export function createFakeTokenStorage() {
  let storedTokens: SessionTokens | null = null;

  return {
    loadTokens: jest.fn(async () => storedTokens),
    saveTokens: jest.fn(async (tokens: SessionTokens) => {
      storedTokens = tokens;
    }),
    clearTokens: jest.fn(async () => {
      storedTokens = null;
    }),
  };
}
