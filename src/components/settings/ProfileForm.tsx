import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDisplayNameForm } from '@/src/hooks/useDisplayNameForm';

import { FormScreen } from '../form/FormScreen';
import { TextField } from '../form/TextField';
import { navigateBack } from '../layout/navigate-back';

export function ProfileForm(): ReactElement {
  const { t } = useTranslation();
  const { control, submit } = useDisplayNameForm(navigateBack);

  return (
    <FormScreen title={t('settings.profile')} control={control} onSubmit={submit}>
      <TextField
        control={control}
        name="displayName"
        label={t('auth.nameLabel')}
        hint={t('auth.nameMessage')}
        autoComplete="name"
        autoCapitalize="words"
        onSubmitEditing={submit}
      />
    </FormScreen>
  );
}
