import { Fragment, type ReactElement, type ReactNode } from 'react';

import type { ExternalSearch } from '@/src/hooks/useRowLimit';
import { playSelectionHaptic } from '@/src/services/haptics';

import { Icon } from './Icon';
import { ItemRow } from './ItemRow';
import { RowGroup } from './RowGroup';
import { SearchSheet } from './SearchSheet';
import { Sheet } from './Sheet';
import { SheetContent } from './SheetContent';

const MAX_UNSEARCHABLE_OPTION_COUNT = 8;

export type Option<Value> = { value: Value; label: string; description?: string; leading?: ReactNode };

type Props<Value extends string | null> = {
  title: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  externalSearch?: ExternalSearch;
  onSelect: (value: Value) => void;
  onClose: () => void;
};

/** Picks one option. A long list is searchable. */
export function OptionSheet<Value extends string | null>({
  title,
  options,
  value,
  externalSearch,
  onSelect,
  onClose,
}: Props<Value>): ReactElement {
  function selectOption(option: Option<Value>): void {
    playSelectionHaptic();
    onClose();
    onSelect(option.value);
  }

  function renderOption(option: Option<Value>): ReactElement {
    const isSelected = option.value === value;
    return (
      <ItemRow
        title={option.label}
        subtitle={option.description}
        leading={option.leading}
        trailing={isSelected && <Icon name="check" color="action" />}
        isSelected={isSelected}
        onPress={() => selectOption(option)}
      />
    );
  }

  if (externalSearch || options.length > MAX_UNSEARCHABLE_OPTION_COUNT) {
    return (
      <SearchSheet
        title={title}
        items={options}
        externalSearch={externalSearch}
        renderItem={renderOption}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet onClose={onClose}>
      <SheetContent title={title}>
        <RowGroup>
          {options.map((option) => (
            <Fragment key={String(option.value)}>{renderOption(option)}</Fragment>
          ))}
        </RowGroup>
      </SheetContent>
    </Sheet>
  );
}
