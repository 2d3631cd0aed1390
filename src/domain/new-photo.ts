import { z } from 'zod';

import { zPhotoPayload } from '@/src/api/generated/zod.gen';

import { storedFileSchema } from './stored-file';

const newPhotoSchema = zPhotoPayload
  .pick({ width: true, height: true, capturedAt: true })
  .extend({ file: storedFileSchema });

/** A compressed photo in durable storage that no record references yet. */
export type NewPhoto = z.infer<typeof newPhotoSchema>;

export const photoChangesSchema = z.object({
  added: z.array(newPhotoSchema),
  removedIds: z.array(z.string()),
});

/** The value of a form's photo field. */
export type PhotoChanges = z.infer<typeof photoChangesSchema>;
