import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MEASURE_STATUSES, TRADES } from '@/server/src/rules/enums';
import type { MeasureFormValues } from '@/src/domain/measure-form';
import { useFloors } from '@/src/hooks/useFloors';
import { useCurrentProperty } from '@/src/hooks/useProperties';

import { FieldRow } from '../form/FieldRow';
import { SegmentedField } from '../form/SegmentedField';
import { SelectField } from '../form/SelectField';
import { SuggestionField } from '../form/SuggestionField';
import { TextField } from '../form/TextField';
import { CertificateField } from '../records/CertificateField';
import { type DoorOrComponent, DoorOrComponentInput } from '../records/DoorOrComponentInput';

type Props = { control: Control<MeasureFormValues> };

export function MeasureFields({ control }: Props): ReactElement {
  const { t } = useTranslation();
  const { property } = useCurrentProperty();
  const floors = useFloors(property.id);
  const { field: doorField } = useController({ control, name: 'doorId' });
  const { field: componentField } = useController({ control, name: 'componentId' });

  function setLink(selection: DoorOrComponent | null): void {
    doorField.onChange(selection?.entity === 'door' ? selection.id : null);
    componentField.onChange(selection?.entity === 'component' ? selection.id : null);
  }

  return (
    <>
      <TextField
        control={control}
        name="title"
        label={t('terms.field.title')}
        placeholder={t('measures.titlePlaceholder')}
      />
      <SegmentedField
        control={control}
        name="status"
        label={t('terms.field.status')}
        segments={MEASURE_STATUSES.map((value) => ({ value, label: t(`terms.measureStatus.${value}`) }))}
      />
      <FieldRow>
        <SuggestionField
          control={control}
          name="floor"
          label={t('terms.field.floor')}
          suggestions={floors}
          returnKeyType="next"
        />
        <TextField control={control} name="room" label={t('terms.field.room')} />
      </FieldRow>
      <FieldRow>
        <SelectField
          control={control}
          name="trade"
          label={t('terms.field.trade')}
          options={TRADES.map((value) => ({ value, label: t(`terms.trade.${value}`) }))}
        />
        <DoorOrComponentInput selectedId={doorField.value ?? componentField.value} onChange={setLink} />
      </FieldRow>
      <TextField control={control} name="description" label={t('terms.field.description')} multiline />
      <CertificateField control={control} name="certificateId" />
    </>
  );
}
