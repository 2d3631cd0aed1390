import type { WritableEntity } from '@/server/src/rules/enums';
import { zPhotoPayload } from '@/src/api/generated/zod.gen';
import type { QueryExecutor } from '@/src/database/local-database';
import { findRecordRow } from '@/src/database/repositories/record-rows';

export type RootRecord = { rootEntity: WritableEntity; rootRecordId: string };

/** Returns the record that the user thinks of: a photo's parent, or else the record itself. */
export async function findRootRecord(
  executor: QueryExecutor,
  entity: WritableEntity,
  recordId: string,
): Promise<RootRecord> {
  const photo = entity === 'photo' ? await findRecordRow(executor, entity, recordId) : undefined;
  return photo
    ? {
        rootEntity: zPhotoPayload.shape.parentType.parse(photo.parentType),
        rootRecordId: String(photo.parentId),
      }
    : { rootEntity: entity, rootRecordId: recordId };
}
