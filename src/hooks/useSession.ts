import { createContext } from 'react';
import { useStore } from 'zustand';

import type { User } from '@/src/api/generated/types.gen';
import type { SessionState } from '@/src/stores/session-store';

import { useRequiredContext } from './useRequiredContext';
import { useRuntime } from './useRuntime';

export const CurrentUserContext = createContext<User | null>(null);

export function useSession(): SessionState {
  return useStore(useRuntime().sessionStore);
}

export function useCurrentUser(): User {
  return useRequiredContext(CurrentUserContext, 'SignedInLayout');
}
