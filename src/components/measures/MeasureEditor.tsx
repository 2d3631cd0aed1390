import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { MeasureWithPhotos } from '@/src/database/repositories/measures';
import {
  buildMeasureFormValues,
  buildNextMeasureValues,
  type MeasureFormValues,
} from '@/src/domain/measure-form';
import { useFeedback } from '@/src/hooks/useFeedback';
import { useMeasureDraft } from '@/src/hooks/useMeasureDraft';
import { useCurrentProperty } from '@/src/hooks/useProperties';

import { MeasureForm } from './MeasureForm';
import { FormRecordLoader } from '../form/FormRecordLoader';

/** Without `measure` the editor creates one. */
type Props = { measure?: MeasureWithPhotos };

/** Opens the form with the stored draft, if any, and mounts a new form after each "Save and add next". */
export function MeasureEditor({ measure }: Props): ReactElement {
  const { t } = useTranslation();
  const { showToast } = useFeedback();
  const { property } = useCurrentProperty();
  const draftKey = { propertyId: property.id, measureId: measure?.id ?? null };
  const draftQuery = useMeasureDraft(draftKey);
  const [savedCount, setSavedCount] = useState(0);
  const [baseValues, setBaseValues] = useState(() =>
    buildMeasureFormValues(measure ?? { trade: property.trade ?? 'fire' }),
  );

  function startNextMeasure(savedValues: MeasureFormValues): void {
    showToast(t('measures.saved', { title: savedValues.title }));
    setBaseValues(buildNextMeasureValues(savedValues));
    setSavedCount(savedCount + 1);
  }

  return (
    <FormRecordLoader query={draftQuery}>
      {({ draft }) => (
        <MeasureForm
          key={savedCount}
          draftKey={draftKey}
          initialDraft={draft && savedCount === 0 ? draft : { values: baseValues, baseValues }}
          savedPhotos={measure?.photos ?? []}
          startsWithCamera={savedCount > 0}
          onAddNext={startNextMeasure}
        />
      )}
    </FormRecordLoader>
  );
}
