import type { TokenStorage } from '@/src/services/token-storage';

import type { TokenPair } from './generated/types.gen';
import { zTokenPair } from './generated/zod.gen';

export async function readStoredTokens(tokenStorage: TokenStorage): Promise<TokenPair | null> {
  const value = await tokenStorage.readValue();
  return value === null ? null : zTokenPair.parse(JSON.parse(value));
}

/** Both tokens are one value, so that a crash cannot store half of a pair. */
export function writeStoredTokens(tokenStorage: TokenStorage, tokens: TokenPair): Promise<void> {
  return tokenStorage.writeValue(JSON.stringify(tokens));
}
