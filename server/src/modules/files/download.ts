import { createReadStream } from 'node:fs';
import type { Readable } from 'node:stream';

import { and, eq, isNull, ne, or } from 'drizzle-orm';
import { fileTypeFromFile } from 'file-type';

import { type FileVariant, findFileSize } from './file-store.ts';
import type { AppContext } from '../../context.ts';
import { documents, photos } from '../../database/schema/records.ts';
import { ApiError } from '../../errors.ts';
import type { User } from '../auth/authenticate.ts';
import { canReadScope } from '../sync/access.ts';

type FileDownload = { content: Readable; mimeType: string; sizeBytes: number };

/** A deleted record's file stays readable while the record can be restored, which a message's photo cannot. */
async function findFileScopeId({ database }: AppContext, storageKey: string): Promise<string | undefined> {
  const isRestorable = or(isNull(photos.deletedAt), ne(photos.parentType, 'message'));
  const [row] = await database
    .select({ scopeId: photos.scopeId })
    .from(photos)
    .where(and(eq(photos.storageKey, storageKey), isRestorable))
    .unionAll(
      database
        .select({ scopeId: documents.scopeId })
        .from(documents)
        .where(eq(documents.storageKey, storageKey)),
    );
  return row?.scopeId;
}

export async function openFile(
  context: AppContext,
  user: User,
  storageKey: string,
  variant: FileVariant,
): Promise<FileDownload> {
  const scopeId = await findFileScopeId(context, storageKey);
  if (!scopeId) {
    throw new ApiError('not_found', `No record has storageKey ${storageKey}`);
  }
  if (!(await canReadScope(context, user, scopeId))) {
    throw new ApiError('not_a_member', `User ${user.id} cannot read storageKey ${storageKey}`);
  }
  const filePath = context.fileStore.getFilePath(storageKey, variant);
  const sizeBytes = await findFileSize(filePath);
  if (sizeBytes === undefined) {
    throw new ApiError('not_found', `storageKey ${storageKey} has no ${variant} file`);
  }
  const mimeType = (await fileTypeFromFile(filePath))?.mime ?? 'application/octet-stream';
  return { content: createReadStream(filePath), mimeType, sizeBytes };
}
