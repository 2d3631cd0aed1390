import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { MeasureWithPhotos } from '@/src/database/repositories/measures';
import type { Tone } from '@/src/theme/tokens';

import { SyncStateBadge } from '../records/SyncStateBadge';
import { BadgeRow } from '../ui/BadgeRow';
import type { IconName } from '../ui/Icon';
import { StatusBadge } from '../ui/StatusBadge';

const APPEARANCE_BY_STATUS: Record<MeasureWithPhotos['status'], { icon: IconName; tone: Tone }> = {
  planned: { icon: 'calendar', tone: 'neutral' },
  in_progress: { icon: 'loader', tone: 'progress' },
  done: { icon: 'check', tone: 'positive' },
  defective: { icon: 'alert-triangle', tone: 'critical' },
};

type Props = { measure: MeasureWithPhotos };

export function MeasureBadges({ measure }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <BadgeRow>
      <StatusBadge
        label={t(`terms.measureStatus.${measure.status}`)}
        {...APPEARANCE_BY_STATUS[measure.status]}
      />
      <SyncStateBadge isPending={measure.isPending} files={measure.photos} />
    </BadgeRow>
  );
}
