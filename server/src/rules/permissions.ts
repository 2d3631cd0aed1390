import type { Role, WritableEntity } from './enums.ts';

export type Actor = { userId: string; role: Role };

/** A photo has its parent's permissions, and memberships have their own rules in `memberships.ts`. */
export type ContentEntity = Exclude<WritableEntity, 'photo' | 'membership'>;

/** The user references that permissions depend on. Each entity has a subset of them. */
export type RecordOwnership = {
  id: string;
  authorId?: string;
  uploadedBy?: string;
  doneBy?: string;
  assigneeId?: string | null;
};

const TRADE_ENTITIES: readonly ContentEntity[] = ['measure', 'document', 'inspection'];

export function isManagerRole(role: Role): boolean {
  return role === 'owner' || role === 'manager';
}

function isAuthor({ userId }: Actor, record: RecordOwnership): boolean {
  return userId === (record.authorId ?? record.uploadedBy ?? record.doneBy);
}

export function canCreateRecord({ role }: Actor, entity: ContentEntity): boolean {
  return entity === 'message' || isManagerRole(role) || (role === 'trade' && TRADE_ENTITIES.includes(entity));
}

function isManagerOrAuthor(actor: Actor, entity: ContentEntity, record: RecordOwnership): boolean {
  return isManagerRole(actor.role) || (canCreateRecord(actor, entity) && isAuthor(actor, record));
}

export function canEditRecord(actor: Actor, entity: ContentEntity, record: RecordOwnership): boolean {
  // Messages have no revisions, so an edit by another user would be attributed to the author.
  if (entity === 'message') {
    return isAuthor(actor, record);
  }
  if (entity === 'ticket' && actor.role === 'trade') {
    return record.assigneeId === actor.userId;
  }
  return isManagerOrAuthor(actor, entity, record);
}

/** Also decides who may restore the record. */
export function canDeleteRecord(actor: Actor, entity: ContentEntity, record: RecordOwnership): boolean {
  if (entity === 'property') {
    return actor.role === 'owner';
  }
  return entity !== 'keyGroupAccess' && isManagerOrAuthor(actor, entity, record);
}
