import { z } from 'zod';

import { fieldValuesSchema, recordSchemas } from './records.ts';
import { errorCodeSchema } from '../../../errors.ts';
import { idSchema, timestampSchema } from '../../../field-schemas.ts';
import { ROLES, SCOPE_KINDS, TRADES, WRITABLE_ENTITIES } from '../../../rules/enums.ts';
import { MAX_PUSH_ENTRY_COUNT } from '../../../rules/limits.ts';

const invitationSchema = z
  .object({
    membershipId: idSchema,
    propertyName: z.string(),
    inviterName: z.string().nullable(),
    role: z.enum(ROLES),
    trade: z.enum(TRADES).nullable(),
    invitedAt: timestampSchema,
  })
  .meta({ id: 'Invitation' });

export const scopesResponseSchema = z
  .object({
    epoch: z.string(),
    serverTime: timestampSchema,
    scopes: z.array(z.object({ id: idSchema, kind: z.enum(SCOPE_KINDS), lastChangeSeq: z.int() })),
    invitations: z.array(invitationSchema),
  })
  .meta({ id: 'ScopesResponse' });

export const pullQuerySchema = z.object({
  scopeId: idSchema,
  since: z.string().optional(),
  epoch: z.string().optional(),
});

const changesSchema = z
  .object({
    property: z.array(recordSchemas.property),
    membership: z.array(recordSchemas.membership),
    measure: z.array(recordSchemas.measure),
    photo: z.array(recordSchemas.photo),
    document: z.array(recordSchemas.document),
    component: z.array(recordSchemas.component),
    zone: z.array(recordSchemas.zone),
    door: z.array(recordSchemas.door),
    keyGroup: z.array(recordSchemas.keyGroup),
    keyGroupAccess: z.array(recordSchemas.keyGroupAccess),
    reminder: z.array(recordSchemas.reminder),
    inspection: z.array(recordSchemas.inspection),
    ticket: z.array(recordSchemas.ticket),
    message: z.array(recordSchemas.message),
    revision: z.array(recordSchemas.revision),
  })
  .meta({ id: 'Changes' });

export const pullResponseSchema = z
  .object({ changes: changesSchema, cursor: z.string(), lastChangeSeq: z.int(), hasMore: z.boolean() })
  .meta({ id: 'PullResponse' });

const pushEntrySchema = z
  .object({
    id: idSchema,
    entity: z.enum(WRITABLE_ENTITIES),
    op: z.enum(['upsert', 'delete']),
    recordId: idSchema,
    isCreate: z.boolean(),
    baseVersion: z.int().min(0),
    payload: fieldValuesSchema,
    conflictFields: z.array(z.string()).optional(),
  })
  .meta({ id: 'PushEntry' });

export const pushRequestSchema = z
  .object({
    scopeId: idSchema,
    epoch: z.string().optional(),
    entries: z.array(pushEntrySchema).max(MAX_PUSH_ENTRY_COUNT),
  })
  .meta({ id: 'PushRequest' });

export const pushResultSchema = z
  .object({
    entryId: idSchema,
    status: z.literal([200, 403, 409, 410, 422]),
    code: errorCodeSchema.optional(),
    record: z.union(Object.values(recordSchemas)).nullable(),
  })
  .meta({ id: 'PushResult' });

export const pushResponseSchema = z
  .object({ results: z.array(pushResultSchema) })
  .meta({ id: 'PushResponse' });

export type PushEntry = z.infer<typeof pushEntrySchema>;
export type PushRequest = z.infer<typeof pushRequestSchema>;
export type PushResult = z.infer<typeof pushResultSchema>;
export type PullQuery = z.infer<typeof pullQuerySchema>;
export type ScopesResponse = z.infer<typeof scopesResponseSchema>;
