import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ComponentPayload } from '@/src/api/generated/types.gen';
import { zComponentPayload } from '@/src/api/generated/zod.gen';
import type { ComponentRow } from '@/src/database/repositories/components';
import { useComponentKinds } from '@/src/hooks/useComponents';
import { useFormSubmit } from '@/src/hooks/useFormSubmit';
import { useCurrentProperty } from '@/src/hooks/useProperties';
import { useSaveRecord } from '@/src/hooks/useSaveRecord';
import { useSchemaForm } from '@/src/hooks/useSchemaForm';

import { DateField } from '../form/DateField';
import { FormScreen } from '../form/FormScreen';
import { SuggestionField } from '../form/SuggestionField';
import { TextField } from '../form/TextField';
import { navigateBack } from '../layout/navigate-back';
import { CertificateField } from '../records/CertificateField';

const COMMON_KINDS = [
  'fireDamper',
  'extinguisher',
  'hoseReel',
  'emergencyLighting',
  'smokeVent',
  'fireAlarm',
  'sprinkler',
] as const;

const EMPTY_COMPONENT: ComponentPayload = {
  name: '',
  kind: '',
  manufacturer: '',
  installedOn: null,
  location: '',
  certificateId: null,
};

/** Without `component` the form creates one. */
type Props = { component?: ComponentRow };

export function ComponentForm({ component }: Props): ReactElement {
  const { t } = useTranslation();
  const { property } = useCurrentProperty();
  const usedKinds = useComponentKinds(property.id);
  const commonKinds = COMMON_KINDS.map((kind) => t(`doors.components.kind.${kind}`));
  const form = useSchemaForm(zComponentPayload, component ?? EMPTY_COMPONENT);
  const { control } = form;
  const submit = useFormSubmit(form, useSaveRecord('component', component, navigateBack));

  return (
    <FormScreen
      title={t(component ? 'doors.components.edit' : 'doors.components.create')}
      control={control}
      onSubmit={submit}
    >
      <TextField control={control} name="name" label={t('terms.field.name')} returnKeyType="next" />
      <SuggestionField
        control={control}
        name="kind"
        label={t('terms.field.kind')}
        suggestions={[...new Set([...usedKinds, ...commonKinds])]}
        returnKeyType="next"
      />
      <TextField control={control} name="location" label={t('terms.field.location')} returnKeyType="next" />
      <TextField
        control={control}
        name="manufacturer"
        label={t('terms.field.manufacturer')}
        autoCapitalize="words"
        returnKeyType="next"
      />
      <DateField control={control} name="installedOn" label={t('terms.field.installedOn')} />
      <CertificateField control={control} name="certificateId" />
    </FormScreen>
  );
}
