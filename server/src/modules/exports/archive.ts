import { createReadStream } from 'node:fs';
import { PassThrough, type Readable } from 'node:stream';

import { fileTypeFromFile } from 'file-type';
import { ZipFile } from 'yazl';

import type { ArchiveContents } from './archive-contents.ts';
import { renderPdf } from './pdf/render-pdf.ts';
import { renderWorkbook } from './workbook.ts';
import { buildSafeBaseName } from '../../rules/file-names.ts';
import { getNameKey } from '../../rules/text.ts';
import { type FileStore, findFileSize } from '../files/file-store.ts';

/** Returns a function that builds safe paths, which also differ on a file system that ignores case. */
function createPathBuilder(): (names: string[], extension: string) => string {
  const usedPathKeys = new Set<string>();
  return (names, extension) => {
    const basePath = names.map((name) => buildSafeBaseName(name, extension)).join('/');
    let archivePath = basePath + extension;
    for (let copyNumber = 2; usedPathKeys.has(getNameKey(archivePath)); copyNumber += 1) {
      archivePath = `${basePath} (${copyNumber})${extension}`;
    }
    usedPathKeys.add(getNameKey(archivePath));
    return archivePath;
  };
}

async function addEntries(
  zip: ZipFile,
  output: PassThrough,
  fileStore: FileStore,
  contents: ArchiveContents,
): Promise<void> {
  const buildPath = createPathBuilder();

  // yazl opens one source at a time, but neither forwards its errors nor closes it when the download ends early.
  function addStream(archivePath: string, openSource: () => Readable): void {
    zip.addReadStreamLazy(archivePath, { compress: false }, (provideSource) => {
      if (output.destroyed) {
        return;
      }
      const source = openSource().once('error', (error) => output.destroy(error));
      const destroySource = (): unknown => source.destroy();
      output.once('close', destroySource);
      source.once('close', () => output.off('close', destroySource));
      provideSource(null, source);
    });
  }

  addStream(buildPath([contents.logbook.overline], '.pdf'), () => renderPdf(contents.logbook));
  addStream(buildPath([contents.workbook.name], '.xlsx'), () => renderWorkbook(contents.workbook.sheets));

  const pathsByRecordId: Record<string, string | null> = {};
  for (const { recordId, names, storageKey } of contents.files) {
    const filePath = storageKey && fileStore.getFilePath(storageKey, 'original');
    pathsByRecordId[recordId] = null;
    if (filePath && (await findFileSize(filePath)) !== undefined) {
      const archivePath = buildPath(names, `.${(await fileTypeFromFile(filePath))?.ext ?? 'bin'}`);
      pathsByRecordId[recordId] = archivePath;
      addStream(archivePath, () => createReadStream(filePath));
    }
  }

  contents.recordsJsonByEntity.forEach((json, entity) =>
    zip.addBuffer(Buffer.from(json), `records/${entity}.json`),
  );
  zip.addBuffer(Buffer.from(JSON.stringify(pathsByRecordId, null, 2)), 'records/files.json');
  zip.end();
}

/** Returns the ZIP file as a stream. `records/files.json` has each record's path, or null for a missing file. */
export function streamArchive(fileStore: FileStore, contents: ArchiveContents): Readable {
  const zip = new ZipFile();
  const output = zip.outputStream.pipe(new PassThrough());
  zip.on('error', (error: Error) => output.destroy(error));
  addEntries(zip, output, fileStore, contents).catch((error: Error) => output.destroy(error));
  return output;
}
