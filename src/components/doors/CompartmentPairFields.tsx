import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { DoorPayload } from '@/src/api/generated/types.gen';

import { useDoorOptions } from './useDoorOptions';
import { SelectInput } from '../form/SelectInput';

type Props = { control: Control<DoorPayload> };

/** The pair's error belongs to `compartmentBId`. Choosing "None" for either side clears both. */
export function CompartmentPairFields({ control }: Props): ReactElement {
  const { t } = useTranslation();
  const { compartmentOptions } = useDoorOptions();
  const { field: fieldA } = useController({ control, name: 'compartmentAId' });
  const { field: fieldB, fieldState } = useController({ control, name: 'compartmentBId' });

  // Setting both fields validates the pair again, whichever side changed.
  function setPair(compartmentAId: string | null, compartmentBId: string | null): void {
    fieldA.onChange(compartmentAId);
    fieldB.onChange(compartmentBId);
  }

  return (
    <>
      <SelectInput
        label={t('terms.field.compartmentAId')}
        emptyLabel={t('common.none')}
        options={compartmentOptions}
        value={fieldA.value}
        onChange={(id) => setPair(id, id === null ? null : fieldB.value)}
      />
      <SelectInput
        label={t('terms.field.compartmentBId')}
        hint={t('doors.compartmentHint')}
        errorMessage={fieldState.error?.message}
        emptyLabel={t('common.none')}
        options={compartmentOptions}
        value={fieldB.value}
        onChange={(id) => setPair(id === null ? null : fieldA.value, id)}
      />
    </>
  );
}
