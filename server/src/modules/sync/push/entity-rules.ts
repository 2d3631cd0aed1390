import type { Config } from '../../../config.ts';
import type { WritableEntity } from '../../../rules/enums.ts';
import type { User } from '../../auth/authenticate.ts';
import type { Row } from '../rows.ts';
import type { PayloadByEntity } from '../schemas/payloads.ts';
import type { BaseColumns, ScopeState } from '../scope-state.ts';

export type PushContext = { config: Config; user: User; state: ScopeState };

export type Operation = 'create' | 'update' | 'delete' | 'restore';

export type RejectionCode =
  | 'not_a_member'
  | 'forbidden'
  | 'version_conflict'
  | 'record_deleted'
  | 'parent_deleted'
  | 'invalid_payload'
  | 'invalid_reference'
  | 'already_member'
  | 'last_owner'
  | 'too_many_photos'
  | 'expiry_before_issue'
  | 'zone_color_taken'
  | 'zone_in_use'
  | 'key_group_in_use'
  | 'invalid_compartment_pair';

/** The row as an entry would leave it. `previousRow` is undefined for a create. */
export type RowChange<E extends WritableEntity> = { row: Row<E>; previousRow: Row<E> | undefined };

/** What distinguishes one entity's writes. The functions run in this order and perform no I/O. */
export type EntityRules<E extends WritableEntity> = {
  /** Fields that only a create sets. */
  immutableFields?: (keyof PayloadByEntity[E] & string)[];
  /** Values of the fields that a create may omit. */
  getDefaults?(context: PushContext): Partial<PayloadByEntity[E]>;
  /** Adds the columns that the server sets on create. */
  buildRow(fields: BaseColumns & PayloadByEntity[E], context: PushContext): Row<E>;
  /** Derives columns from the changed fields, on every operation. */
  deriveRow?(change: RowChange<E>, context: PushContext): Row<E>;
  validateChange?(change: RowChange<E>, context: PushContext): RejectionCode | null;
  /** Stages the other rows that an accepted change creates or updates. */
  applySideEffects?(change: RowChange<E>, context: PushContext): void;
};
