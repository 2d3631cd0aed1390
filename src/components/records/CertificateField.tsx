import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useLinkOptions } from '@/src/hooks/useLinks';
import { useCurrentProperty } from '@/src/hooks/useProperties';

import type { FieldProps } from '../form/FieldFrame';
import { SelectField } from '../form/SelectField';

type Props<Values extends FieldValues, Output> = Omit<FieldProps<Values, Output, string | null>, 'label'>;

export function CertificateField<Values extends FieldValues, Output>(
  props: Props<Values, Output>,
): ReactElement {
  const { t } = useTranslation();
  const { property } = useCurrentProperty();
  const certificates = useLinkOptions(property.id, 'certificate');
  return (
    <SelectField
      {...props}
      label={t('terms.field.certificateId')}
      icon="award"
      emptyLabel={t('common.none')}
      options={certificates.map(({ id, label, detail }) => ({
        value: id,
        label,
        description: detail ?? undefined,
      }))}
    />
  );
}
