import type { EventEmitter } from 'node:events';

import type { RecordByEntity } from './modules/sync/schemas/records.ts';
import type { ScopeKind } from './rules/enums.ts';

/** In-process events. Services emit them after commit, and the realtime plugin forwards them to sockets. */
export type DomainEvents = EventEmitter<{
  scopeChanged: [{ scopeId: string; kind: ScopeKind; lastChangeSeq: number }];
  /** The scopes or invitations that `/sync/scopes` lists for the user have changed. */
  scopeListChanged: [{ userId: string }];
  messageCreated: [RecordByEntity['message']];
  membershipEnded: [{ propertyId: string; userId: string }];
  /** A participant has joined or left the property's call, or has changed its media state. */
  callChanged: [{ propertyId: string }];
  sessionEnded: [{ sessionId: string }];
}>;
