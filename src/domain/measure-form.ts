import { z } from 'zod';

import { zMeasurePayload } from '@/src/api/generated/zod.gen';

import { photoChangesSchema } from './new-photo';

export const measureFormSchema = zMeasurePayload
  .omit({ recordedAt: true })
  .extend({ photoChanges: photoChangesSchema });

export type MeasureFormValues = z.infer<typeof measureFormSchema>;

/** A draft also holds text that the form would reject. */
const draftValuesSchema = measureFormSchema.extend({
  title: z.string(),
  floor: z.string(),
  room: z.string(),
  description: z.string(),
});

export const measureDraftSchema = z.object({ values: draftValuesSchema, baseValues: draftValuesSchema });

/** `baseValues` are the values with which the form first opened. */
export type MeasureDraft = z.infer<typeof measureDraftSchema>;

/** Fills the fields that `source` lacks with defaults, and drops those that the form does not have. */
export function buildMeasureFormValues(
  source: Partial<MeasureFormValues> & Pick<MeasureFormValues, 'trade'>,
): MeasureFormValues {
  return draftValuesSchema.parse({
    title: '',
    floor: '',
    room: '',
    description: '',
    status: 'done',
    doorId: null,
    componentId: null,
    certificateId: null,
    photoChanges: { added: [], removedIds: [] },
    ...source,
  });
}

/** Returns the values that "Save and add next" carries over. */
export function buildNextMeasureValues({
  title,
  trade,
  floor,
  room,
  status,
  certificateId,
}: MeasureFormValues): MeasureFormValues {
  return buildMeasureFormValues({ title, trade, floor, room, status, certificateId });
}
