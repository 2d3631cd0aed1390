import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_NAME_LENGTH } from '@/server/src/rules/limits';

import { Icon } from './Icon';
import { InputButton } from './InputButton';
import { TextInputBox } from './TextInputBox';

type Props = {
  value: string;
  onChangeText: (text: string) => void;
  placeholder?: string;
  autoFocus?: boolean;
};

export function SearchInput(props: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <TextInputBox
      role="searchbox"
      aria-label={t('common.search')}
      placeholder={t('common.search')}
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={MAX_NAME_LENGTH}
      returnKeyType="search"
      leading={<Icon name="search" size="medium" color="tertiary" />}
      trailing={
        props.value !== '' && (
          <InputButton icon="x" label={t('common.clear')} onPress={() => props.onChangeText('')} />
        )
      }
      {...props}
    />
  );
}
