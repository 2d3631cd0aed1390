import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { MeasureFilter } from '@/src/database/repositories/measures';
import { useMeasures } from '@/src/hooks/useMeasures';
import { useCurrentProperty } from '@/src/hooks/useProperties';

import { MeasureCard } from '../measures/MeasureCard';
import { PillButton } from '../ui/PillButton';
import { Section } from '../ui/Section';

const PAGE_SIZE = 5;

type Props = { filter: MeasureFilter };

/** Renders nothing when no measure matches `filter`. */
export function LinkedMeasures({ filter }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { property } = useCurrentProperty();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const { data } = useMeasures(property.id, filter, limit);

  if (!data?.totalCount) {
    return null;
  }
  return (
    <Section title={t('measures.title')} detail={data.totalCount}>
      {data.measures.map((measure) => (
        <MeasureCard key={measure.id} measure={measure} />
      ))}
      {data.totalCount > limit && (
        <PillButton
          variant="link"
          label={t('doors.moreMeasures')}
          onPress={() => setLimit(limit + PAGE_SIZE)}
        />
      )}
    </Section>
  );
}
