import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BadgeRow } from '../ui/BadgeRow';
import { PendingBadge } from '../ui/PendingBadge';
import { StatusBadge } from '../ui/StatusBadge';

type Props = { target: { isCheckFailed: boolean; isPending: boolean } };

/** The status of a door or a component. */
export function TargetBadges({ target: { isCheckFailed, isPending } }: Props): ReactElement | null {
  const { t } = useTranslation();
  if (!isCheckFailed && !isPending) {
    return null;
  }
  return (
    <BadgeRow>
      {isCheckFailed && <StatusBadge tone="critical" icon="alert-triangle" label={t('doors.checkFailed')} />}
      {isPending && <PendingBadge />}
    </BadgeRow>
  );
}
