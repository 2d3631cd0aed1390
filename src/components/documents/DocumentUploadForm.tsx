import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { createDocument } from '@/src/application/documents';
import {
  buildDocumentFormValues,
  createDocumentSchema,
  type DocumentFormValues,
  suggestDocumentTitle,
} from '@/src/domain/document-form';
import { useDocumentFilePicker } from '@/src/hooks/useDocumentFilePicker';
import { useFormSubmit } from '@/src/hooks/useFormSubmit';
import { useCurrentProperty } from '@/src/hooks/useProperties';
import { useRuntime } from '@/src/hooks/useRuntime';
import { useSchemaForm } from '@/src/hooks/useSchemaForm';
import { playErrorHaptic } from '@/src/services/haptics';

import { DocumentFields } from './DocumentFields';
import { DocumentFileField } from './DocumentFileField';
import { FormScreen } from '../form/FormScreen';
import { navigateBack } from '../layout/navigate-back';

type Props = { initialValues: Partial<DocumentFormValues> };

export function DocumentUploadForm({ initialValues }: Props): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { property } = useCurrentProperty();
  const form = useSchemaForm(
    createDocumentSchema(t('errors.expiry_before_issue')),
    buildDocumentFormValues(initialValues),
  );
  const [suggestedTitle, setSuggestedTitle] = useState('');
  const [wasSubmittedEarly, setWasSubmittedEarly] = useState(false);

  /** A title that the user typed stays. */
  function suggestTitle(fileName: string): void {
    if (['', suggestedTitle].includes(form.getValues('title'))) {
      const title = suggestDocumentTitle(fileName);
      setSuggestedTitle(title);
      form.setValue('title', title, { shouldValidate: true });
    }
  }

  const picker = useDocumentFilePicker(suggestTitle);
  const file = picker.isBusy ? undefined : picker.selection?.file;
  const submit = useFormSubmit(form, async (values) => {
    if (file) {
      await createDocument(runtime, property.id, values, file);
      navigateBack();
    }
  });

  function reportMissingFile(): void {
    playErrorHaptic();
    setWasSubmittedEarly(true);
  }

  return (
    <FormScreen
      title={t('documents.create')}
      control={form.control}
      hasOtherChanges={picker.selection !== null}
      onSubmit={file ? submit : reportMissingFile}
    >
      <DocumentFileField picker={picker} isMissing={wasSubmittedEarly && !file && !picker.isBusy} />
      <DocumentFields control={form.control} />
    </FormScreen>
  );
}
