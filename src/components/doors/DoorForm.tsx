import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { validateCompartmentPair } from '@/server/src/rules/doors';
import type { DoorPayload } from '@/src/api/generated/types.gen';
import { zDoorPayload } from '@/src/api/generated/zod.gen';
import type { DoorDetails } from '@/src/database/repositories/door-details';
import { EMPTY_DOOR } from '@/src/domain/empty-door';
import { useFloors } from '@/src/hooks/useFloors';
import { useFormSubmit } from '@/src/hooks/useFormSubmit';
import { useCurrentProperty } from '@/src/hooks/useProperties';
import { useSaveRecord } from '@/src/hooks/useSaveRecord';
import { useSchemaForm } from '@/src/hooks/useSchemaForm';

import { CompartmentPairFields } from './CompartmentPairFields';
import { useDoorOptions } from './useDoorOptions';
import { FieldRow } from '../form/FieldRow';
import { FormScreen } from '../form/FormScreen';
import { SelectField } from '../form/SelectField';
import { SuggestionField } from '../form/SuggestionField';
import { TextField } from '../form/TextField';
import { navigateBack } from '../layout/navigate-back';
import { CertificateField } from '../records/CertificateField';

const FIRE_RATING_SUGGESTIONS = ['EI30', 'EI60', 'EI90', 'E30', 'E60', 'EI2 30-C5-Sa', 'T30', 'R30'];

/** Without `door` the form creates one, starting from `initialValues`. */
type Props = { door?: DoorDetails; initialValues?: Partial<DoorPayload> };

export function DoorForm({ door, initialValues }: Props): ReactElement {
  const { t } = useTranslation();
  const { property } = useCurrentProperty();
  const floors = useFloors(property.id);
  const { accessZoneOptions, keyGroupOptions } = useDoorOptions();
  const schema = zDoorPayload.refine((values) => validateCompartmentPair(values) === null, {
    path: ['compartmentBId'],
    error: t('errors.invalid_compartment_pair'),
  });
  const form = useSchemaForm(schema, door ?? { ...EMPTY_DOOR, ...initialValues });
  const { control } = form;
  const submit = useFormSubmit(form, useSaveRecord('door', door, navigateBack));

  return (
    <FormScreen title={t(door ? 'doors.edit' : 'doors.create')} control={control} onSubmit={submit}>
      <TextField
        control={control}
        name="label"
        label={t('terms.field.label')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <SelectField
        control={control}
        name="zoneId"
        label={t('terms.field.zoneId')}
        hint={accessZoneOptions.length === 0 ? t('doors.needsZone') : undefined}
        options={accessZoneOptions}
      />
      <FieldRow>
        <SuggestionField control={control} name="floor" label={t('terms.field.floor')} suggestions={floors} />
        <TextField control={control} name="room" label={t('terms.field.room')} />
      </FieldRow>
      <CompartmentPairFields control={control} />
      <FieldRow>
        <SuggestionField
          control={control}
          name="fireRating"
          label={t('terms.field.fireRating')}
          suggestions={FIRE_RATING_SUGGESTIONS}
        />
        <TextField
          control={control}
          name="cylinderNo"
          label={t('terms.field.cylinderNo')}
          isNullable
          autoCorrect={false}
        />
      </FieldRow>
      <SelectField
        control={control}
        name="keyGroupId"
        label={t('terms.field.keyGroupId')}
        emptyLabel={t('common.none')}
        options={keyGroupOptions}
      />
      <CertificateField control={control} name="certificateId" />
    </FormScreen>
  );
}
