import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { DoorFilter } from '@/src/database/repositories/doors';
import { useDoorFloors } from '@/src/hooks/useFloors';
import { useCurrentProperty } from '@/src/hooks/useProperties';

import { useDoorOptions } from './useDoorOptions';
import { ChipRow } from '../ui/ChipRow';
import { FilterMenuChip } from '../ui/FilterMenuChip';

type Props = { filter: DoorFilter; onChange: (filter: DoorFilter) => void };

export function DoorFilters({ filter, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const { property } = useCurrentProperty();
  const { accessZoneOptions, compartmentOptions } = useDoorOptions();
  const floorOptions = useDoorFloors(property.id).map((floor) => ({ value: floor, label: floor }));

  return (
    <ChipRow>
      <FilterMenuChip
        label={t('terms.entity.zone')}
        options={[
          ...accessZoneOptions.map((option) => ({ ...option, description: t('terms.zoneKind.access') })),
          ...compartmentOptions.map((option) => ({
            ...option,
            description: t('terms.zoneKind.fire_compartment'),
          })),
        ]}
        value={filter.zoneId ?? null}
        onChange={(zoneId) => onChange({ ...filter, zoneId })}
      />
      <FilterMenuChip
        label={t('terms.field.floor')}
        options={floorOptions}
        value={filter.floor ?? null}
        onChange={(floor) => onChange({ ...filter, floor })}
      />
    </ChipRow>
  );
}
