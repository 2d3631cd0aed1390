import { type Control, useWatch } from 'react-hook-form';

import { discardPhotos } from '@/src/application/photos';
import type { PhotoRow } from '@/src/database/repositories/photos';
import {
  type InspectionAnswers,
  type InspectionFormOutput,
  inspectionFormSchema,
  type InspectionFormValues,
} from '@/src/domain/inspection-form';

import { useAction } from './useAction';
import { useFormSubmit } from './useFormSubmit';
import { usePhotoField } from './usePhotoField';
import { useRuntime } from './useRuntime';
import { useSchemaForm } from './useSchemaForm';

const MAX_PHOTO_COUNT = 1;

type InitialValues = { answers: InspectionAnswers; note: string; savedPhotos: readonly PhotoRow[] };

type InspectionForm = {
  control: Control<InspectionFormValues, unknown, InspectionFormOutput>;
  photoField: ReturnType<typeof usePhotoField>;
  submit: () => void;
  /** Deletes the file of a photo that was taken and not saved. */
  discardNewPhotos: () => void;
};

export function useInspectionForm(
  { answers, note, savedPhotos }: InitialValues,
  save: (values: InspectionFormOutput) => Promise<void>,
): InspectionForm {
  const runtime = useRuntime();
  const form = useSchemaForm(inspectionFormSchema, {
    answers,
    note,
    photoChanges: { added: [], removedIds: [] },
  });
  const photoField = usePhotoField({
    savedPhotos,
    maxCount: MAX_PHOTO_COUNT,
    changes: useWatch({ control: form.control, name: 'photoChanges' }),
    updateChanges: (update) =>
      form.setValue('photoChanges', update(form.getValues('photoChanges')), { shouldDirty: true }),
  });
  const { runWhenIdle } = photoField.capture;
  const submit = useFormSubmit(form, save);
  const discard = useAction(() => discardPhotos(runtime, form.getValues('photoChanges').added));

  return {
    control: form.control,
    photoField,
    submit: () => runWhenIdle(submit),
    discardNewPhotos: () => runWhenIdle(discard.run),
  };
}
