import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { zPropertyPayload } from '@/src/api/generated/zod.gen';
import { createRecord, updateRecord } from '@/src/application/records';
import type { UserProperty } from '@/src/database/repositories/properties';
import { useFormSubmit } from '@/src/hooks/useFormSubmit';
import { useRuntime } from '@/src/hooks/useRuntime';
import { useSchemaForm } from '@/src/hooks/useSchemaForm';

import { FormScreen } from '../form/FormScreen';
import { TextField } from '../form/TextField';
import { navigateBack } from '../layout/navigate-back';

/** Without `property` the form creates one. */
type Props = { property?: UserProperty };

export function PropertyForm({ property }: Props): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const form = useSchemaForm(zPropertyPayload, property ?? { name: '', addressLine: '', notes: '' });
  const { control } = form;

  const submit = useFormSubmit(form, async (values) => {
    if (property) {
      await updateRecord(runtime, 'property', property, values);
    } else {
      await createRecord(runtime, 'property', runtime.services.generateId(), values);
    }
    navigateBack();
  });

  return (
    <FormScreen
      title={t(property ? 'properties.edit' : 'properties.create')}
      control={control}
      onSubmit={submit}
    >
      <TextField
        control={control}
        name="name"
        label={t('terms.field.name')}
        placeholder={t('properties.namePlaceholder')}
        autoCapitalize="words"
        autoFocus={!property}
        returnKeyType="next"
      />
      <TextField
        control={control}
        name="addressLine"
        label={t('terms.field.addressLine')}
        placeholder={t('properties.addressPlaceholder')}
        autoCapitalize="words"
        returnKeyType="next"
      />
      <TextField
        control={control}
        name="notes"
        label={t('terms.field.notes')}
        placeholder={t('properties.notesPlaceholder')}
        multiline
      />
    </FormScreen>
  );
}
