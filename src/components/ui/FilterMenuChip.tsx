import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FilterChip } from './FilterChip';
import { type Option, OptionSheet } from './OptionSheet';

type Props<Value extends string> = {
  label: string;
  options: readonly Option<Value>[];
  /** Null means that the filter is off. */
  value: Value | null;
  onChange: (value: Value | null) => void;
};

export function FilterMenuChip<Value extends string>({
  label,
  options,
  value,
  onChange,
}: Props<Value>): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const valueLabel = options.find((option) => option.value === value)?.label ?? value;

  return (
    <>
      <FilterChip
        label={value === null ? label : t('common.labelAndValue', { label, value: valueLabel })}
        isSelected={value !== null}
        hasMenu
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={label}
          options={[{ value: null, label: t('common.all') }, ...options]}
          value={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
