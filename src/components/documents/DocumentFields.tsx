import type { ReactElement } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DOCUMENT_TYPES } from '@/server/src/rules/enums';
import type { DocumentFormValues } from '@/src/domain/document-form';
import { useLinkOptions } from '@/src/hooks/useLinks';
import { useCurrentProperty } from '@/src/hooks/useProperties';

import { DateField } from '../form/DateField';
import { FieldRow } from '../form/FieldRow';
import { SelectField } from '../form/SelectField';
import { TextField } from '../form/TextField';

type Props = { control: Control<DocumentFormValues> };

export function DocumentFields({ control }: Props): ReactElement {
  const { t } = useTranslation();
  const { property } = useCurrentProperty();
  const components = useLinkOptions(property.id, 'component');
  const type = useWatch({ control, name: 'type' });

  return (
    <>
      <TextField control={control} name="title" label={t('terms.field.title')} />
      <SelectField
        control={control}
        name="type"
        label={t('terms.field.type')}
        options={DOCUMENT_TYPES.map((value) => ({ value, label: t(`terms.documentType.${value}`) }))}
      />
      {type === 'certificate' && (
        <>
          <TextField
            control={control}
            name="certificateNo"
            label={t('terms.field.certificateNo')}
            isNullable
            autoCapitalize="characters"
            autoCorrect={false}
            returnKeyType="next"
          />
          <FieldRow>
            <DateField control={control} name="issuedOn" label={t('terms.field.issuedOn')} />
            <DateField
              control={control}
              name="expiresOn"
              label={t('terms.field.expiresOn')}
              hint={t('documents.expiryHint')}
            />
          </FieldRow>
        </>
      )}
      <SelectField
        control={control}
        name="componentId"
        label={t('terms.field.componentId')}
        icon="link"
        emptyLabel={t('common.none')}
        options={components.map(({ id, label, detail }) => ({
          value: id,
          label,
          description: detail ?? undefined,
        }))}
      />
    </>
  );
}
