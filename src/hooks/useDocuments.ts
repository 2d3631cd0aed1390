import type { UseQueryResult } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';

import {
  countDocuments,
  DOCUMENT_TABLES,
  type DocumentGroup,
  type DocumentType,
  type DocumentWithFileState,
  findDocument,
  listDocumentGroups,
  listDocuments,
} from '@/src/database/repositories/documents';

import { useDatabaseQuery } from './useDatabaseQuery';

export function useDocumentGroups(
  propertyId: string,
  selectedType: DocumentType | null,
  limit: number,
): UseQueryResult<DocumentGroup[]> {
  return useDatabaseQuery({
    key: ['documentGroups', propertyId, selectedType, limit],
    tables: DOCUMENT_TABLES,
    keepsPreviousData: true,
    read: (executor) => listDocumentGroups(executor, propertyId, selectedType, limit),
  });
}

export function useComponentDocuments(
  propertyId: string,
  componentId: string,
  limit: number,
): UseQueryResult<Omit<DocumentGroup, 'type'>> {
  return useDatabaseQuery({
    key: ['componentDocuments', propertyId, componentId, limit],
    tables: DOCUMENT_TABLES,
    keepsPreviousData: true,
    read: async (executor) => ({
      documents: await listDocuments(executor, propertyId, { componentId }, limit),
      totalCount: await countDocuments(executor, propertyId, { componentId }),
    }),
  });
}

/** Reads the document that the route's `documentId` names. */
export function useRouteDocument(): UseQueryResult<DocumentWithFileState | null> {
  const { propertyId, documentId } = useLocalSearchParams<{ propertyId: string; documentId: string }>();
  return useDatabaseQuery({
    key: ['document', propertyId, documentId],
    tables: DOCUMENT_TABLES,
    read: (executor) => findDocument(executor, propertyId, documentId),
  });
}
