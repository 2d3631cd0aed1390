import { z } from 'zod';

import { idSchema } from '../../field-schemas.ts';

// A client event is acknowledged with its result, or with an ErrorResponse.

export const handshakeAuthSchema = z
  .object({ token: z.string() })
  .meta({ id: 'HandshakeAuth', description: 'The auth object of the Socket.IO handshake' });

export const propertyRoomRequestSchema = z
  .object({ propertyId: idSchema })
  .meta({ id: 'PropertyRoomRequest', description: 'Payload of property:join and property:leave' });

export const ticketRoomRequestSchema = z
  .object({ ticketId: idSchema })
  .meta({ id: 'TicketRoomRequest', description: 'Payload of ticket:join and ticket:leave' });

export const roomResponseSchema = z
  .object({ room: z.string() })
  .meta({ id: 'RoomResponse', description: 'Acknowledgement of a join or a leave' });

/** `body` is validated by the push, so an invalid one is acknowledged with a 422 PushResult. */
export const sendMessageRequestSchema = z
  .object({
    clientId: idSchema,
    ticketId: idSchema,
    body: z.string(),
    photoId: idSchema.nullish(),
    epoch: z.string().optional(),
  })
  .meta({ id: 'SendMessageRequest', description: 'Payload of message:send, acknowledged with a PushResult' });

export const dataChangedEventSchema = z
  .object({
    scopeId: idSchema.nullable().describe('Null when the list of scopes or invitations has changed'),
    lastChangeSeq: z.int().nullable(),
  })
  .meta({ id: 'DataChangedEvent', description: 'Payload of data:changed' });

export const presenceUpdateEventSchema = z
  .object({ propertyId: idSchema, onlineCount: z.int(), userIds: z.array(idSchema) })
  .meta({ id: 'PresenceUpdateEvent', description: 'Payload of presence:update' });

export type RoomResponse = z.infer<typeof roomResponseSchema>;
export type SendMessageRequest = z.infer<typeof sendMessageRequestSchema>;
export type DataChangedEvent = z.infer<typeof dataChangedEventSchema>;
export type PresenceUpdateEvent = z.infer<typeof presenceUpdateEventSchema>;
