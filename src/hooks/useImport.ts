import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';

import { normalizeText } from '@/server/src/rules/text';
import { logUnexpectedError } from '@/src/api/errors';
import type { ImportMapping, ImportPreview } from '@/src/api/generated/types.gen';
import {
  deleteImportFile,
  fetchImportPreview,
  type ImportFile,
  pickImportFile,
} from '@/src/application/import-files';
import { IMPORT_SOURCE_TABLES, loadExistingRecords } from '@/src/database/repositories/import-sources';
import { planAccessImport } from '@/src/domain/imports/access-plan';
import { planDoorImport } from '@/src/domain/imports/door-plan';
import type { ExistingRecords, ImportKind, ImportPlan } from '@/src/domain/imports/import-plan';

import { type Action, useAction } from './useAction';
import { useDatabaseQuery } from './useDatabaseQuery';
import { useRuntime } from './useRuntime';
import { useServices } from './useServices';

export type ImportSource = { file: ImportFile; preview: ImportPreview };

type ImportSourceState = {
  source: ImportSource | null;
  chooseFile: Action<ImportKind>;
  changeMapping: Action<ImportMapping>;
  clearSource: () => void;
};

/** Holds the picked file and the server's reading of it, and deletes the file when the screen closes. */
export function useImportSource(propertyId: string): ImportSourceState {
  const runtime = useRuntime();
  const [source, setSource] = useState<ImportSource | null>(null);
  useEffect(() => () => void deleteImportFile(runtime).catch(logUnexpectedError), [runtime]);

  async function loadPreview(kind: ImportKind, file: ImportFile, mapping: ImportMapping): Promise<void> {
    setSource({ file, preview: await fetchImportPreview(runtime, { propertyId, kind, file, mapping }) });
  }

  const chooseFile = useAction(async (kind: ImportKind) => {
    const file = await pickImportFile(runtime);
    if (file) {
      await loadPreview(kind, file, {});
    }
  });
  const changeMapping = useAction(async (mapping: ImportMapping) => {
    if (source) {
      await loadPreview(source.preview.kind, source.file, mapping);
    }
  });

  return { source, chooseFile, changeMapping, clearSource: () => setSource(null) };
}

export function useExistingRecords(propertyId: string, kind: ImportKind): UseQueryResult<ExistingRecords> {
  return useDatabaseQuery({
    key: ['importSources', propertyId, kind],
    tables: IMPORT_SOURCE_TABLES,
    read: (executor) => loadExistingRecords(executor, propertyId, kind),
  });
}

export function useImportPlan(
  preview: ImportPreview,
  existingRecords: ExistingRecords,
  zoneInput: string,
): ImportPlan {
  const { generateId } = useServices();
  return useMemo(
    () =>
      preview.kind === 'doors'
        ? planDoorImport(preview.rows, existingRecords, {
            defaultZoneName: normalizeText(zoneInput),
            generateId,
          })
        : planAccessImport(preview, existingRecords, generateId),
    [preview, existingRecords, zoneInput, generateId],
  );
}
