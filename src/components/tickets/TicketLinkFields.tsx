import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TICKET_LINK_TYPES } from '@/server/src/rules/enums';
import type { TicketPayload } from '@/src/api/generated/types.gen';
import { useCurrentProperty } from '@/src/hooks/useProperties';
import { useTicketLinkOptions } from '@/src/hooks/useTickets';

import { FieldRow } from '../form/FieldRow';
import { SelectInput } from '../form/SelectInput';

type Props = { control: Control<TicketPayload> };

export function TicketLinkFields({ control }: Props): ReactElement {
  const { t } = useTranslation();
  const { property } = useCurrentProperty();
  const { field: typeField } = useController({ control, name: 'linkedType' });
  const { field: idField, fieldState } = useController({ control, name: 'linkedId' });
  const { records, search } = useTicketLinkOptions(property.id, {
    linkedType: typeField.value,
    linkedId: idField.value,
  });

  function changeType(linkedType: string | null): void {
    if (linkedType !== typeField.value) {
      typeField.onChange(linkedType);
      idField.onChange(null);
    }
  }

  return (
    <FieldRow>
      <SelectInput
        label={t('terms.field.linkedId')}
        icon="link"
        emptyLabel={t('common.none')}
        options={TICKET_LINK_TYPES.map((value) => ({ value, label: t(`terms.entity.${value}`) }))}
        value={typeField.value}
        onChange={changeType}
      />
      {typeField.value !== null && (
        <SelectInput
          label={t(`terms.entity.${typeField.value}`)}
          hint={records.length === 0 ? t('tickets.nothingToLink') : undefined}
          errorMessage={fieldState.invalid ? t('common.validation.required') : undefined}
          options={records.map(({ id, label, detail }) => ({
            value: id,
            label,
            description: detail ?? undefined,
          }))}
          externalSearch={search}
          value={idField.value}
          onChange={idField.onChange}
        />
      )}
    </FieldRow>
  );
}
