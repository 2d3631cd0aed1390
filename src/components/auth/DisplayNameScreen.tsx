import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useDisplayNameForm } from '@/src/hooks/useDisplayNameForm';

import { AuthLayout } from './AuthLayout';
import { TextField } from '../form/TextField';
import { PillButton } from '../ui/PillButton';

export function DisplayNameScreen(): ReactElement {
  const { t } = useTranslation();
  const { control, submit } = useDisplayNameForm();
  const { isSubmitting } = useFormState({ control });

  return (
    <AuthLayout title={t('auth.nameTitle')} message={t('auth.nameMessage')}>
      <TextField
        control={control}
        name="displayName"
        label={t('auth.nameLabel')}
        autoComplete="name"
        autoCapitalize="words"
        autoFocus
        onSubmitEditing={submit}
        testID="display-name-input"
      />
      <PillButton
        label={t('auth.continue')}
        trailingIcon="arrow-right"
        isLoading={isSubmitting}
        onPress={submit}
        testID="save-name-button"
      />
    </AuthLayout>
  );
}
