import { logUnexpectedError } from '@/src/api/errors';
import {
  zCallStatusEvent,
  zDataChangedEvent,
  zMessage,
  zPresenceUpdateEvent,
  zRoomResponse,
} from '@/src/api/generated/zod.gen';

import type { SyncContext } from './sync-context';

/** Keeps the socket in its rooms. Events are only hints that request a cycle; all data arrives by pull. */
export class RealtimeRooms {
  private readonly context: SyncContext;
  private readonly requestSync: () => void;
  private readonly joinedIds = new Set<string>();
  private readonly ticketSubscriptions = new Set<{ ticketId: string }>();

  constructor(context: SyncContext, requestSync: () => void) {
    this.context = context;
    this.requestSync = requestSync;
  }

  /** Returns the functions that unsubscribe. */
  subscribeToEvents(): (() => void)[] {
    const { socket, presenceStore } = this.context;
    return [
      socket.subscribeToConnection((isSocketConnected) => {
        presenceStore.setState({
          isSocketConnected,
          presenceByPropertyId: {},
          callParticipantsByPropertyId: {},
        });
        this.joinedIds.clear();
        if (isSocketConnected) {
          // The cycle lists the scopes, which joins their rooms.
          this.requestSync();
        }
      }),
      socket.subscribeToEvent('data:changed', zDataChangedEvent, ({ scopeId }) => {
        if (scopeId === null) {
          // A membership may have ended, which removes the socket from that property's rooms.
          this.joinedIds.clear();
        }
        this.requestSync();
      }),
      socket.subscribeToEvent('message:new', zMessage, () => this.requestSync()),
      socket.subscribeToEvent('presence:update', zPresenceUpdateEvent, (presence) =>
        presenceStore.setState(({ presenceByPropertyId }) => ({
          presenceByPropertyId: { ...presenceByPropertyId, [presence.propertyId]: presence },
        })),
      ),
      socket.subscribeToEvent('call:status', zCallStatusEvent, ({ propertyId, participants }) =>
        presenceStore.setState(({ callParticipantsByPropertyId }) => ({
          callParticipantsByPropertyId: { ...callParticipantsByPropertyId, [propertyId]: participants },
        })),
      ),
    ];
  }

  /** Also repeats the ticket joins that failed, such as that of a ticket which had not synced yet. */
  joinRooms(propertyIds: string[]): void {
    propertyIds.forEach((propertyId) => void this.joinRoom('property:join', propertyId, { propertyId }));
    this.ticketSubscriptions.forEach(
      (payload) => void this.joinRoom('ticket:join', payload.ticketId, payload),
    );
  }

  /** Keeps the socket in the ticket's room across reconnects. Returns the function that leaves it. */
  joinTicketRoom(ticketId: string): () => void {
    const subscription = { ticketId };
    this.ticketSubscriptions.add(subscription);
    void this.joinRoom('ticket:join', ticketId, subscription);

    return () => {
      this.ticketSubscriptions.delete(subscription);
      const isInUse = [...this.ticketSubscriptions].some((other) => other.ticketId === ticketId);
      if (!isInUse && this.joinedIds.delete(ticketId)) {
        this.context.socket.emitEvent('ticket:leave', subscription, zRoomResponse).catch(logUnexpectedError);
      }
    };
  }

  private async joinRoom(event: string, id: string, payload: object): Promise<void> {
    if (!this.context.socket.isConnected() || this.joinedIds.has(id)) {
      return;
    }
    this.joinedIds.add(id);
    try {
      await this.context.socket.emitEvent(event, payload, zRoomResponse);
      // Changes before the acknowledgement raised no event.
      this.requestSync();
    } catch (error) {
      this.joinedIds.delete(id);
      logUnexpectedError(error);
    }
  }
}
