import { z } from 'zod';

import { idSchema } from '../../field-schemas.ts';

const MAX_SDP_LENGTH = 50_000;
const MAX_CANDIDATE_LENGTH = 1000;

export const callMediaStateSchema = z
  .object({ isMuted: z.boolean(), isCameraOn: z.boolean() })
  .meta({ id: 'CallMediaState', description: 'Payload of call:update' });

export const joinCallRequestSchema = z
  .object({ propertyId: idSchema, ...callMediaStateSchema.shape })
  .meta({ id: 'JoinCallRequest', description: 'Payload of call:join, acknowledged with a CallParticipant' });

export const emptyCallPayloadSchema = z.object({}).meta({
  id: 'EmptyCallPayload',
  description:
    'Payload of call:leave and call:ice-servers, and acknowledgement of call:leave, call:update and call:signal',
});

const callParticipantSchema = z
  .object({
    id: idSchema.describe('New for each join'),
    userId: idSchema,
    joinedAt: z.iso.datetime(),
    ...callMediaStateSchema.shape,
  })
  .meta({ id: 'CallParticipant' });

const callSignalSchema = z
  .union([
    z.object({ type: z.enum(['offer', 'answer']), sdp: z.string().max(MAX_SDP_LENGTH) }),
    z.object({
      type: z.literal('candidate'),
      candidate: z.string().max(MAX_CANDIDATE_LENGTH),
      sdpMid: z.string().max(MAX_CANDIDATE_LENGTH).nullable(),
      sdpMLineIndex: z.int().min(0).nullable(),
    }),
  ])
  .meta({ id: 'CallSignal' });

const signalFields = {
  attemptNumber: z.int().min(1).describe('Counts the peer connections between the two participants'),
  signal: callSignalSchema,
};

export const callSignalRequestSchema = z
  .object({ recipientId: idSchema, ...signalFields })
  .meta({ id: 'CallSignalRequest', description: 'Payload of call:signal from a client' });

export const callSignalEventSchema = z
  .object({ senderId: idSchema, ...signalFields })
  .meta({ id: 'CallSignalEvent', description: 'Payload of call:signal from the server' });

export const callStatusEventSchema = z
  .object({
    propertyId: idSchema,
    participants: z
      .array(callParticipantSchema)
      .describe('In order of joining. Empty when no call is running'),
  })
  .meta({ id: 'CallStatusEvent', description: 'Payload of call:status' });

export const callRemovedEventSchema = z
  .object({ propertyId: idSchema })
  .meta({ id: 'CallRemovedEvent', description: 'Payload of call:removed, sent when a membership ends' });

const iceServerSchema = z
  .object({ urls: z.string(), username: z.string().optional(), credential: z.string().optional() })
  .meta({ id: 'IceServer' });

export const iceServersResponseSchema = z
  .object({ iceServers: z.array(iceServerSchema) })
  .meta({ id: 'IceServersResponse', description: 'Acknowledgement of call:ice-servers' });

export type JoinCallRequest = z.infer<typeof joinCallRequestSchema>;
export type CallParticipant = z.infer<typeof callParticipantSchema>;
export type CallSignalEvent = z.infer<typeof callSignalEventSchema>;
export type CallStatusEvent = z.infer<typeof callStatusEventSchema>;
export type CallRemovedEvent = z.infer<typeof callRemovedEventSchema>;
export type IceServersResponse = z.infer<typeof iceServersResponseSchema>;
