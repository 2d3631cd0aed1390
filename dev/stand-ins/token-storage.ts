import type { TokenStorage } from '@/src/services/token-storage';

const TOKENS_KEY = 'emberproof-session-tokens';

export const browserTokenStorage: TokenStorage = {
  readValue: async () => localStorage.getItem(TOKENS_KEY),
  writeValue: async (value) => localStorage.setItem(TOKENS_KEY, value),
  deleteValue: async () => localStorage.removeItem(TOKENS_KEY),
};
