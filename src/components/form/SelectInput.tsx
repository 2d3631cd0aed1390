import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ExternalSearch } from '@/src/hooks/useRowLimit';

import { FieldFrame } from './FieldFrame';
import { AppText } from '../ui/AppText';
import { Icon, type IconName } from '../ui/Icon';
import { InputFrame } from '../ui/InputFrame';
import { type Option, OptionSheet } from '../ui/OptionSheet';
import { Touchable } from '../ui/Touchable';

export type SelectOptions = {
  options: readonly Option<string>[];
  /** Adds an option with this label that selects null. */
  emptyLabel?: string;
  icon?: IconName;
  externalSearch?: ExternalSearch;
};

type Props = SelectOptions & {
  label: string;
  hint?: string;
  errorMessage?: string;
  value: string | null;
  onChange: (value: string | null) => void;
};

export function SelectInput({
  label,
  hint,
  errorMessage,
  options,
  emptyLabel,
  icon = 'chevron-down',
  externalSearch,
  value,
  onChange,
}: Props): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  const valueLabel = selectedOption?.label ?? emptyLabel ?? t('common.choose');

  return (
    <FieldFrame label={label} hint={hint} errorMessage={errorMessage}>
      <Touchable
        aria-label={t('common.labelAndValue', { label, value: valueLabel })}
        onPress={() => setIsOpen(true)}
      >
        <InputFrame isFocused={isOpen} hasError={errorMessage !== undefined}>
          <AppText
            variant="input"
            color={selectedOption ? 'primary' : 'tertiary'}
            numberOfLines={1}
            style={styles.value}
          >
            {valueLabel}
          </AppText>
          <Icon name={icon} size="medium" color="tertiary" />
        </InputFrame>
      </Touchable>
      {isOpen && (
        <OptionSheet
          title={label}
          options={emptyLabel === undefined ? options : [{ value: null, label: emptyLabel }, ...options]}
          value={selectedOption?.value ?? null}
          externalSearch={externalSearch}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1 },
});
