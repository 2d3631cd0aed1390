import { EXPORT_MIME_TYPES, type ExportExtension, type Locale } from '@/server/src/rules/enums';
import { downloadFile, type TransferOptions } from '@/src/api/file-transfer';
import type { MeasureFilter } from '@/src/database/repositories/measures';
import type { AppServices } from '@/src/services/app-services';

import type { AppRuntime } from './app-runtime';
import { shareStoredFile } from './sharing';

export const EXTENSION_BY_EXPORT_KIND = {
  door: 'pdf',
  measures: 'pdf',
  logbook: 'pdf',
  workbook: 'xlsx',
  archive: 'zip',
} as const satisfies Record<string, ExportExtension>;

export type ExportSubject =
  | { kind: 'door'; door: { id: string; label: string } }
  | { kind: 'measures'; filter?: Pick<MeasureFilter, 'trade' | 'status' | 'floor'> }
  | { kind: 'logbook' | 'workbook' | 'archive' };

type ExportRequest = TransferOptions & {
  propertyId: string;
  subject: ExportSubject;
  title: string;
  locale: Locale;
  timeZone: string | null;
};

function buildExportPath({ propertyId, subject, locale, timeZone }: ExportRequest): string {
  const subpath = subject.kind === 'door' ? `doors/${subject.door.id}` : subject.kind;
  const parameters = { ...(subject.kind === 'measures' && subject.filter), locale, timeZone };
  const query = Object.entries(parameters).flatMap(([name, value]) =>
    value ? `${name}=${encodeURIComponent(value)}` : [],
  );
  return `/properties/${propertyId}/exports/${subpath}?${query.join('&')}`;
}

/** Downloads the file that the server generates, and opens the share sheet. */
export async function shareExport(runtime: AppRuntime<AppServices>, request: ExportRequest): Promise<void> {
  const { subject, title, signal, onProgress } = request;
  const extension = EXTENSION_BY_EXPORT_KIND[subject.kind];
  // With one name per type, the next export replaces what a killed app left.
  const file = await downloadFile(runtime, {
    path: buildExportPath(request),
    fileName: `export.${extension}`,
    mimeType: EXPORT_MIME_TYPES[extension],
    signal,
    onProgress,
  });
  try {
    await shareStoredFile(runtime.services, file, title);
  } finally {
    await runtime.services.fileStorage.deleteFile(file.fileName);
  }
}
