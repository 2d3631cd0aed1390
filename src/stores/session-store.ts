import { createStore, type StoreApi } from 'zustand/vanilla';

import type { User } from '@/src/api/generated/types.gen';

/** An expired session keeps its user and all local data until somebody signs in. */
export type SessionState =
  { status: 'signedOut'; user: null } | { status: 'signedIn' | 'expired'; user: User };

export type SessionStore = StoreApi<SessionState>;

export function createSessionStore(): SessionStore {
  return createStore<SessionState>(() => ({ status: 'signedOut', user: null }));
}

export function getSessionUser(sessionStore: SessionStore): User {
  const { user } = sessionStore.getState();
  if (!user) {
    throw new Error('A user is required, but the session status is signedOut');
  }
  return user;
}
