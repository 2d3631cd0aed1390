import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { DoorPayload } from '@/src/api/generated/types.gen';
import { useLinkOptions } from '@/src/hooks/useLinks';
import { useCurrentProperty } from '@/src/hooks/useProperties';
import { joinDetails } from '@/src/i18n/format';

import { useDoorOptions } from './useDoorOptions';
import { type MenuAction, MenuSheet } from '../ui/MenuSheet';
import { type Option, OptionSheet } from '../ui/OptionSheet';

export type DoorChangeStep =
  | { name: 'menu' | 'zoneId' | 'keyGroupId' | 'certificateId' | 'compartmentAId' }
  | { name: 'compartmentBId'; compartmentA: Option<string | null> };

/** `summary` describes `values` to the user. */
export type DoorChange = { values: Partial<DoorPayload>; summary: string };

type Props = {
  step: DoorChangeStep | null;
  onStepChange: (step: DoorChangeStep | null) => void;
  onComplete: (change: DoorChange) => void;
};

/** Offers only compartments that give a valid pair. */
function useOptionsByField(
  compartmentAId: string | null,
): Record<Exclude<DoorChangeStep['name'], 'menu'>, Option<string | null>[]> {
  const { t } = useTranslation();
  const { property } = useCurrentProperty();
  const { accessZoneOptions, compartmentOptions, keyGroupOptions } = useDoorOptions();
  const certificates = useLinkOptions(property.id, 'certificate');
  const noneOption = { value: null, label: t('common.none') };
  return {
    zoneId: accessZoneOptions,
    compartmentAId: compartmentOptions.length < 2 ? [noneOption] : [noneOption, ...compartmentOptions],
    compartmentBId: compartmentOptions.filter(({ value }) => value !== compartmentAId),
    keyGroupId: [noneOption, ...keyGroupOptions],
    certificateId: [
      noneOption,
      ...certificates.map(({ id, label, detail }) => ({
        value: id,
        label,
        description: detail ?? undefined,
      })),
    ],
  };
}

/** Asks which field to change, then for its value. A compartment pair takes two steps. */
export function DoorChangeSheets({ step, onStepChange, onComplete }: Props): ReactElement | null {
  const { t } = useTranslation();
  const optionsByField = useOptionsByField(step?.name === 'compartmentBId' ? step.compartmentA.value : null);

  if (step === null) {
    return null;
  }
  if (step.name === 'menu') {
    const actions: MenuAction[] = [
      { label: t('terms.field.zoneId'), icon: 'grid', onPress: () => onStepChange({ name: 'zoneId' }) },
      {
        label: t('doors.compartments'),
        icon: 'columns',
        onPress: () => onStepChange({ name: 'compartmentAId' }),
      },
      {
        label: t('terms.field.keyGroupId'),
        icon: 'key',
        onPress: () => onStepChange({ name: 'keyGroupId' }),
      },
      {
        label: t('terms.field.certificateId'),
        icon: 'award',
        onPress: () => onStepChange({ name: 'certificateId' }),
      },
    ];
    return (
      <MenuSheet
        title={t('doors.selection.menuTitle')}
        actions={actions}
        onClose={() => onStepChange(null)}
      />
    );
  }

  const field = step.name;
  const options = optionsByField[field];

  function completeChange(values: Partial<DoorPayload>, label: string, value: string): void {
    onComplete({ values, summary: t('common.labelAndValue', { label, value }) });
  }

  function selectValue(value: string | null): void {
    const label = options.find((option) => option.value === value)?.label ?? '';
    if (step?.name === 'compartmentBId') {
      const pair = { compartmentAId: step.compartmentA.value, compartmentBId: value };
      completeChange(pair, t('doors.compartments'), joinDetails(step.compartmentA.label, label));
    } else if (field !== 'compartmentAId') {
      completeChange({ [field]: value }, t(`terms.field.${field}`), label);
    } else if (value === null) {
      completeChange({ compartmentAId: null, compartmentBId: null }, t('doors.compartments'), label);
    } else {
      onStepChange({ name: 'compartmentBId', compartmentA: { value, label } });
    }
  }

  return (
    <OptionSheet
      key={field}
      title={t(`terms.field.${field}`)}
      options={options}
      value={undefined}
      onSelect={selectValue}
      onClose={() => onStepChange(null)}
    />
  );
}
