import { index, integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';

import { FILE_ENTITIES, WRITABLE_ENTITIES } from '@/server/src/rules/enums';

/** The stored files of photos and documents: those to upload, and the cache. */
export const localFiles = sqliteTable(
  'local_files',
  {
    fileName: text().primaryKey(),
    mimeType: text().notNull(),
    sizeBytes: integer().notNull(),
    scopeId: text().notNull(),
    entity: text({ enum: FILE_ENTITIES }).notNull(),
    recordId: text().notNull(),
    /** A photo's parent, or the document itself. */
    rootEntity: text({ enum: WRITABLE_ENTITIES }).notNull(),
    rootRecordId: text().notNull(),
    variant: text({ enum: ['original', 'thumbnail'] }).notNull(),
    /**
     * - `failed`: the automatic attempts are used up.
     * - `rejected`: the file is listed under "Not saved".
     * - `suspended`: the user deleted the record before the upload; restoring it resumes the upload.
     * - `uploaded`: the server has the file, which includes every downloaded file.
     */
    uploadState: text({ enum: ['pending', 'failed', 'rejected', 'suspended', 'uploaded'] }).notNull(),
    attemptCount: integer().notNull().default(0),
    nextAttemptAt: text(),
    lastUsedAt: text().notNull(),
  },
  (table) => [
    uniqueIndex('local_files_by_record').on(table.recordId, table.variant),
    index('local_files_by_upload_state').on(table.uploadState),
  ],
);

export type LocalFile = typeof localFiles.$inferSelect;

/** The documents and properties that are marked "keep offline". */
export const keepOfflineMarks = sqliteTable('keep_offline_marks', { recordId: text().primaryKey() });
