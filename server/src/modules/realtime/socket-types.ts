import type { Server, Socket } from 'socket.io';

import type { DataChangedEvent, PresenceUpdateEvent } from './schemas.ts';
import type { AppContext } from '../../context.ts';
import type {
  CallParticipant,
  CallRemovedEvent,
  CallSignalEvent,
  CallStatusEvent,
} from '../calls/schemas.ts';
import type { RecordByEntity } from '../sync/schemas/records.ts';

/** Arguments are untrusted until `handleRequest` has parsed them. */
type ClientEvents = Record<string, (...args: unknown[]) => void>;

type ServerEvents = {
  'data:changed': (event: DataChangedEvent) => void;
  'presence:update': (event: PresenceUpdateEvent) => void;
  'message:new': (message: RecordByEntity['message']) => void;
  'call:status': (event: CallStatusEvent) => void;
  'call:signal': (event: CallSignalEvent) => void;
  'call:removed': (event: CallRemovedEvent) => void;
};

/** Sent to the other server processes with `serverSideEmit`. */
type ProcessEvents = {
  'presence:changed': (propertyId: string) => void;
  'call:changed': (propertyId: string) => void;
  'membership:ended': (membership: { propertyId: string; userId: string }) => void;
};

export type JoinedCall = { propertyId: string; participant: CallParticipant };

/** `fetchSockets` sends this between processes as JSON. */
type SocketData = {
  userId: string;
  sessionId: string;
  isSupportUser: boolean;
  /** The rooms that the socket has joined or is joining, each with the scope that authorizes it. */
  scopeIdByRoom: Record<string, string>;
  call: JoinedCall | null;
};

export type RealtimeServer = Server<ClientEvents, ServerEvents, ProcessEvents, SocketData>;
export type RealtimeSocket = Socket<ClientEvents, ServerEvents, ProcessEvents, SocketData>;

export type SocketContext = { context: AppContext; io: RealtimeServer; socket: RealtimeSocket };
