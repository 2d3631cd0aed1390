import { type ReactElement, useRef, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MAX_MEASURE_PHOTO_COUNT } from '@/server/src/rules/limits';
import { discardMeasureDraft, saveMeasure } from '@/src/application/measures';
import type { MeasureDraftKey } from '@/src/database/repositories/measure-drafts';
import type { PhotoRow } from '@/src/database/repositories/photos';
import { isSameValue } from '@/src/domain/field-values';
import { type MeasureDraft, measureFormSchema, type MeasureFormValues } from '@/src/domain/measure-form';
import { useAction } from '@/src/hooks/useAction';
import { useFormSubmit } from '@/src/hooks/useFormSubmit';
import { useMeasureDraftAutosave } from '@/src/hooks/useMeasureDraft';
import { usePhotoField } from '@/src/hooks/usePhotoField';
import { useRuntime } from '@/src/hooks/useRuntime';
import { useSchemaForm } from '@/src/hooks/useSchemaForm';

import { MeasureFields } from './MeasureFields';
import { FormScreen } from '../form/FormScreen';
import { navigateBack } from '../layout/navigate-back';
import { PhotoPicker } from '../photos/PhotoPicker';
import { NoticeBanner } from '../ui/NoticeBanner';

type Props = {
  draftKey: MeasureDraftKey;
  initialDraft: MeasureDraft;
  savedPhotos: readonly PhotoRow[];
  startsWithCamera: boolean;
  onAddNext: (savedValues: MeasureFormValues) => void;
};

export function MeasureForm({
  draftKey,
  initialDraft,
  savedPhotos,
  startsWithCamera,
  onAddNext,
}: Props): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const [{ values: initialValues, baseValues }] = useState(initialDraft);
  const form = useSchemaForm(measureFormSchema, initialValues);
  useMeasureDraftAutosave(form, draftKey, baseValues);

  const photoField = usePhotoField({
    savedPhotos,
    changes: useWatch({ control: form.control, name: 'photoChanges' }),
    updateChanges: (update) =>
      form.setValue('photoChanges', update(form.getValues('photoChanges')), { shouldDirty: true }),
    maxCount: MAX_MEASURE_PHOTO_COUNT,
    startsWithCamera,
  });
  const { runWhenIdle, processingCount } = photoField.capture;

  const onSavedRef = useRef(onAddNext);
  const submit = useFormSubmit(form, async (values) => {
    await saveMeasure(runtime, draftKey, { values, baseValues });
    onSavedRef.current(values);
  });
  const discardDraft = useAction(() => discardMeasureDraft(runtime, draftKey));

  function submitForm(onSaved: (savedValues: MeasureFormValues) => void): void {
    onSavedRef.current = onSaved;
    runWhenIdle(submit);
  }

  const isNew = draftKey.measureId === null;
  const isRestored = !isSameValue(initialValues, baseValues);
  return (
    <FormScreen
      title={t(isNew ? 'measures.create' : 'measures.edit')}
      control={form.control}
      hasOtherChanges={isRestored || processingCount > 0}
      onSubmit={() => submitForm(navigateBack)}
      secondaryAction={
        isNew ? { label: t('measures.saveAndAddNext'), onPress: () => submitForm(onAddNext) } : undefined
      }
      onDiscard={() => runWhenIdle(discardDraft.run)}
    >
      {isRestored && <NoticeBanner tone="progress" icon="edit-3" message={t('measures.draftRestored')} />}
      <PhotoPicker {...photoField} />
      <MeasureFields control={form.control} />
    </FormScreen>
  );
}
