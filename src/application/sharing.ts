import { buildSharedFileName } from '@/src/domain/shared-file-name';
import type { StoredFile } from '@/src/domain/stored-file';
import type { FileStorage } from '@/src/services/file-storage';
import type { SharingService } from '@/src/services/sharing';

/** Shares the file under a name made from `title`. The caller may delete the stored file afterwards. */
export async function shareStoredFile(
  { fileStorage, sharing }: { fileStorage: FileStorage; sharing: SharingService },
  { fileName, mimeType }: Pick<StoredFile, 'fileName' | 'mimeType'>,
  title: string,
): Promise<void> {
  const uri = await fileStorage.getFileUri(fileName);
  await sharing.shareFile({ uri, mimeType, sharedFileName: buildSharedFileName(title, fileName) });
}
