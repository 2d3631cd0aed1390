import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { retryZoneWithUnusedColor } from '@/src/application/zones';
import type { RejectedChange } from '@/src/database/repositories/rejected-changes';
import { useAction } from '@/src/hooks/useAction';
import { useRuntime } from '@/src/hooks/useRuntime';

import { PillButton } from '../ui/PillButton';

type Props = { change: RejectedChange };

/** Renders nothing unless `change` was rejected with `zone_color_taken`. */
export function RecolorZoneButton({ change }: Props): ReactElement | null {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const recolorZone = useAction(() => retryZoneWithUnusedColor(runtime, change));

  if (change.code !== 'zone_color_taken') {
    return null;
  }
  return (
    <PillButton
      label={t('zones.color.useUnused')}
      icon="droplet"
      isCompact
      isLoading={recolorZone.isPending}
      onPress={recolorZone.run}
    />
  );
}
