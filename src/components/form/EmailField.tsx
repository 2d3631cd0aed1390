import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { FieldProps } from './FieldFrame';
import { TextField } from './TextField';
import { Icon } from '../ui/Icon';
import type { TextInputBoxProps } from '../ui/TextInputBox';

type Props<Values extends FieldValues, Output> = Omit<FieldProps<Values, Output, string | null>, 'label'> &
  TextInputBoxProps;

export function EmailField<Values extends FieldValues, Output>(props: Props<Values, Output>): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('terms.field.email')}
      placeholder={t('auth.emailPlaceholder')}
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      trailing={<Icon name="mail" size="medium" color="tertiary" />}
      {...props}
    />
  );
}
