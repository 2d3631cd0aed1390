import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { hasFailedItem } from '@/server/src/rules/inspections';
import { updateInspection } from '@/src/application/inspections';
import type { InspectionDetails } from '@/src/database/repositories/inspections';
import { resolveResult } from '@/src/domain/inspection-form';
import { useInspectionForm } from '@/src/hooks/useInspectionForm';
import { useRuntime } from '@/src/hooks/useRuntime';
import { useTicket } from '@/src/hooks/useTickets';

import { ChecklistAnswerFields } from './ChecklistAnswerFields';
import { ResultField } from './ResultField';
import { FormScreen } from '../form/FormScreen';
import { TextField } from '../form/TextField';
import { navigateBack } from '../layout/navigate-back';
import { PhotoPicker } from '../photos/PhotoPicker';
import { NoticeBanner } from '../ui/NoticeBanner';

type Props = { inspection: InspectionDetails };

export function InspectionEditForm({ inspection }: Props): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { checklist, note } = inspection;
  // A result that follows from a failed item must change when that item is corrected.
  const result = hasFailedItem(checklist) ? null : inspection.result;
  const { control, photoField, submit, discardNewPhotos } = useInspectionForm(
    { answers: { checklist, result }, note, savedPhotos: inspection.photos },
    async (values) => {
      await updateInspection(runtime, inspection, values);
      navigateBack();
    },
  );
  const isFailed = resolveResult(useWatch({ control, name: 'answers' })) === 'fail';
  const { data: ticket } = useTicket(inspection.propertyId, inspection.ticketId);

  return (
    <FormScreen
      title={t('reminders.inspection.edit')}
      control={control}
      hasOtherChanges={photoField.capture.processingCount > 0}
      onSubmit={submit}
      onDiscard={discardNewPhotos}
    >
      <ChecklistAnswerFields control={control} title={inspection.title} targetId={inspection.targetId} />
      <ResultField control={control} />
      {isFailed && inspection.result === 'pass' && ticket === null && (
        <NoticeBanner tone="caution" icon="info" message={t('reminders.inspection.opensTicket')} />
      )}
      <TextField control={control} name="note" label={t('terms.field.note')} multiline />
      <PhotoPicker {...photoField} />
    </FormScreen>
  );
}
