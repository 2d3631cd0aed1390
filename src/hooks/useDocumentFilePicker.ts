import { Mutex } from 'async-mutex';
import { useEffect, useState } from 'react';

import { logUnexpectedError } from '@/src/api/errors';
import { type DocumentSource, type FileRejection, storeDocumentFile } from '@/src/application/document-files';
import { discardUnsavedFile, replaceUnsavedFile } from '@/src/application/documents';
import type { DocumentFile } from '@/src/domain/document-form';
import { pickFile } from '@/src/services/file-picker';
import { type CapturedImage, pickGalleryImages } from '@/src/services/gallery';
import { playErrorHaptic } from '@/src/services/haptics';

import { useAction } from './useAction';
import { useRuntime } from './useRuntime';

const PICKER_MIME_TYPES = ['application/pdf', 'image/*'];

/** A camera or gallery image has no `name`. */
type NamedSource = DocumentSource & { name?: string };

export type DocumentFilePicker = {
  selection: { file: DocumentFile; uri: string; name?: string } | null;
  /** Why the last choice was not accepted. An earlier selection stays. */
  rejection: FileRejection | null;
  isBusy: boolean;
  openFiles: () => void;
  openGallery: () => void;
  addImages: (images: CapturedImage[]) => void;
};

function getPhotoSource([image]: CapturedImage[]): NamedSource | null {
  return image ? { uri: image.uri, isPhoto: true } : null;
}

async function pickFileSource(): Promise<NamedSource | null> {
  const pickedFile = await pickFile(PICKER_MIME_TYPES);
  return pickedFile && { ...pickedFile, isPhoto: false };
}

/** Holds the file of the upload form, and deletes it when the form closes without saving. */
export function useDocumentFilePicker(onFileSelected: (name: string) => void): DocumentFilePicker {
  const runtime = useRuntime();
  const [mutex] = useState(() => new Mutex());
  const [selection, setSelection] = useState<DocumentFilePicker['selection']>(null);
  const [rejection, setRejection] = useState<FileRejection | null>(null);

  async function storeSource({ name, ...source }: NamedSource): Promise<void> {
    const result = await storeDocumentFile(runtime, source);
    if ('reason' in result) {
      playErrorHaptic();
      setRejection(result);
      return;
    }
    await replaceUnsavedFile(runtime, result);
    setSelection({ file: result, name, uri: await runtime.services.fileStorage.getFileUri(result.fileName) });
    setRejection(null);
    if (name !== undefined) {
      onFileSelected(name);
    }
  }

  const selectSource = useAction(async (getSource: () => Promise<NamedSource | null>) => {
    await mutex.runExclusive(async () => {
      const source = await getSource();
      if (source) {
        await storeSource(source);
      }
    });
  });

  // The mutex defers the clean-up until a file that is still being converted has been stored.
  useEffect(
    () => () => void mutex.runExclusive(() => discardUnsavedFile(runtime)).catch(logUnexpectedError),
    [mutex, runtime],
  );

  return {
    selection,
    rejection,
    isBusy: selectSource.isPending,
    openFiles: () => selectSource.run(pickFileSource),
    openGallery: () => selectSource.run(async () => getPhotoSource(await pickGalleryImages(1))),
    addImages: (images) => selectSource.run(async () => getPhotoSource(images)),
  };
}
