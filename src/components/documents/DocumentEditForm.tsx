import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { updateRecord } from '@/src/application/records';
import type { RowByEntity } from '@/src/database/schema/records';
import { buildDocumentFormValues, createDocumentSchema } from '@/src/domain/document-form';
import { useFormSubmit } from '@/src/hooks/useFormSubmit';
import { useRuntime } from '@/src/hooks/useRuntime';
import { useSchemaForm } from '@/src/hooks/useSchemaForm';

import { DocumentFields } from './DocumentFields';
import { FormScreen } from '../form/FormScreen';
import { navigateBack } from '../layout/navigate-back';

type Props = { document: RowByEntity['document'] };

export function DocumentEditForm({ document }: Props): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const form = useSchemaForm(
    createDocumentSchema(t('errors.expiry_before_issue')),
    buildDocumentFormValues(document),
  );
  const submit = useFormSubmit(form, async (values) => {
    await updateRecord(runtime, 'document', document, values);
    navigateBack();
  });

  return (
    <FormScreen title={t('documents.edit')} control={form.control} onSubmit={submit}>
      <DocumentFields control={form.control} />
    </FormScreen>
  );
}
