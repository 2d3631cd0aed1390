import type { NotSavedItem } from '@/src/database/repositories/not-saved-items';
import type { NewPhoto } from '@/src/domain/new-photo';

/** The photo's record may be gone. A portrait frame shows either orientation at the screen's full width. */
const FRAME_SIZE = { width: 3, height: 4 };

export function listItemPhotos({ files }: NotSavedItem): NewPhoto[] {
  return files
    .filter((file) => file.entity === 'photo')
    .map((file) => ({ ...FRAME_SIZE, file, capturedAt: file.lastUsedAt }));
}
