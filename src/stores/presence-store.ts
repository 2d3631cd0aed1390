import { createStore, type StoreApi } from 'zustand/vanilla';

import type { CallParticipant, PresenceUpdateEvent } from '@/src/api/generated/types.gen';

export type PresenceState = {
  isSocketConnected: boolean;
  /** Includes the signed-in user. Empty while the socket is disconnected. */
  presenceByPropertyId: Record<string, PresenceUpdateEvent>;
  /** In order of joining. Empty while the socket is disconnected. */
  callParticipantsByPropertyId: Record<string, CallParticipant[]>;
};

export type PresenceStore = StoreApi<PresenceState>;

export function createPresenceStore(): PresenceStore {
  return createStore<PresenceState>(() => ({
    isSocketConnected: false,
    presenceByPropertyId: {},
    callParticipantsByPropertyId: {},
  }));
}
