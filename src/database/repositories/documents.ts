import { and, count, eq, isNull, type SQL, sum } from 'drizzle-orm';

import { DOCUMENT_TYPES } from '@/server/src/rules/enums';
import { type DocumentFileState, getDocumentFileState } from '@/src/domain/document-file-state';

import type { QueryExecutor } from '../local-database';
import { hasKeepOfflineMark } from './file-cache';
import { keepOfflineMarks, localFiles } from '../schema/local-files';
import { documents, type RowByEntity } from '../schema/records';

export type DocumentType = RowByEntity['document']['type'];

export type DocumentWithFileState = RowByEntity['document'] & { fileState: DocumentFileState };

export type DocumentGroup = { type: DocumentType; documents: DocumentWithFileState[]; totalCount: number };

/** `storedCount` documents have their file on this device. */
export type DocumentStorage = { totalCount: number; storedCount: number; totalBytes: number };

type DocumentFilter = { id?: string; type?: DocumentType; componentId?: string };

/** The tables that the queries in this file read. */
export const DOCUMENT_TABLES = [documents, localFiles, keepOfflineMarks];

const isDocumentOriginal = and(eq(localFiles.recordId, documents.id), eq(localFiles.variant, 'original'));

function buildDocumentCondition(
  propertyId: string,
  { id, type, componentId }: DocumentFilter = {},
): SQL | undefined {
  return and(
    eq(documents.propertyId, propertyId),
    isNull(documents.deletedAt),
    id ? eq(documents.id, id) : undefined,
    type ? eq(documents.type, type) : undefined,
    componentId ? eq(documents.componentId, componentId) : undefined,
  );
}

export function countDocuments(
  executor: QueryExecutor,
  propertyId: string,
  filter: DocumentFilter,
): Promise<number> {
  return executor.$count(documents, buildDocumentCondition(propertyId, filter));
}

/** Returns the certificates that expire first, then the other documents by title. */
export async function listDocuments(
  executor: QueryExecutor,
  propertyId: string,
  filter: DocumentFilter,
  limit: number,
): Promise<DocumentWithFileState[]> {
  const isPropertyMarked = await hasKeepOfflineMark(executor, propertyId);
  const rows = await executor
    .select({ document: documents, uploadState: localFiles.uploadState, markedId: keepOfflineMarks.recordId })
    .from(documents)
    .leftJoin(localFiles, isDocumentOriginal)
    .leftJoin(keepOfflineMarks, eq(keepOfflineMarks.recordId, documents.id))
    .where(buildDocumentCondition(propertyId, filter))
    .orderBy(isNull(documents.expiresOn), documents.expiresOn, documents.sortKey)
    .limit(limit);
  return rows.map(({ document, uploadState, markedId }) => ({
    ...document,
    fileState: getDocumentFileState({
      storageKey: document.storageKey,
      uploadState,
      keepOffline: isPropertyMarked || markedId !== null,
    }),
  }));
}

/** Returns one group per type, or only that of `selectedType`. `limit` applies to all groups together. */
export async function listDocumentGroups(
  executor: QueryExecutor,
  propertyId: string,
  selectedType: DocumentType | null,
  limit: number,
): Promise<DocumentGroup[]> {
  const groups: DocumentGroup[] = [];
  let remainingCount = limit;
  for (const type of selectedType ? [selectedType] : DOCUMENT_TYPES) {
    const rows = await listDocuments(executor, propertyId, { type }, remainingCount);
    groups.push({ type, documents: rows, totalCount: await countDocuments(executor, propertyId, { type }) });
    remainingCount -= rows.length;
  }
  return groups;
}

export async function findDocument(
  executor: QueryExecutor,
  propertyId: string,
  documentId: string,
): Promise<DocumentWithFileState | null> {
  const [document] = await listDocuments(executor, propertyId, { id: documentId }, 1);
  return document ?? null;
}

export async function getDocumentStorage(
  executor: QueryExecutor,
  propertyId: string,
): Promise<DocumentStorage> {
  const [row] = await executor
    .select({
      totalCount: count(),
      storedCount: count(localFiles.fileName),
      totalBytes: sum(documents.sizeBytes),
    })
    .from(documents)
    .leftJoin(localFiles, isDocumentOriginal)
    .where(buildDocumentCondition(propertyId));
  return {
    totalCount: row?.totalCount ?? 0,
    storedCount: row?.storedCount ?? 0,
    totalBytes: Number(row?.totalBytes ?? 0),
  };
}
