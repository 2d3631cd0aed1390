import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MEASURE_STATUSES, TRADES } from '@/server/src/rules/enums';
import type { MeasureFilter } from '@/src/database/repositories/measures';
import { useMeasureFloors } from '@/src/hooks/useFloors';
import { useCurrentProperty } from '@/src/hooks/useProperties';

import { ChipRow } from '../ui/ChipRow';
import { FilterMenuChip } from '../ui/FilterMenuChip';

type Props = { filter: MeasureFilter; onChange: (filter: MeasureFilter) => void };

export function MeasureFilters({ filter, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const { property } = useCurrentProperty();
  const floors = useMeasureFloors(property.id);

  return (
    <ChipRow>
      <FilterMenuChip
        label={t('terms.field.trade')}
        options={TRADES.map((value) => ({ value, label: t(`terms.trade.${value}`) }))}
        value={filter.trade ?? null}
        onChange={(trade) => onChange({ ...filter, trade })}
      />
      <FilterMenuChip
        label={t('terms.field.status')}
        options={MEASURE_STATUSES.map((value) => ({ value, label: t(`terms.measureStatus.${value}`) }))}
        value={filter.status ?? null}
        onChange={(status) => onChange({ ...filter, status })}
      />
      <FilterMenuChip
        label={t('terms.field.floor')}
        options={floors.map((value) => ({ value, label: value }))}
        value={filter.floor ?? null}
        onChange={(floor) => onChange({ ...filter, floor })}
      />
    </ChipRow>
  );
}
