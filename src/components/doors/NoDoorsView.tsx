import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCreateAction } from '@/src/hooks/useCreateAction';
import { useImportAction } from '@/src/hooks/useImportAction';
import { useCurrentProperty } from '@/src/hooks/useProperties';
import { useZones } from '@/src/hooks/useZones';

import { EmptyStateView } from '../ui/EmptyStateView';

/** A door needs an access zone, so without one the action creates a zone. */
export function NoDoorsView(): ReactElement | null {
  const { t } = useTranslation();
  const { property } = useCurrentProperty();
  const { data: zones } = useZones(property.id);
  const createDoorAction = useCreateAction('door', t('doors.create'));
  const importAction = useImportAction();
  const createZoneAction = useCreateAction('zone', t('zones.create'));

  if (!zones) {
    return null;
  }
  const hasAccessZone = zones.some((zone) => zone.kind === 'access');
  const managerMessage = t(hasAccessZone ? 'doors.emptyMessage' : 'doors.needsZone');
  return (
    <EmptyStateView
      icon="door"
      title={t('doors.emptyTitle')}
      message={createDoorAction ? managerMessage : t('doors.emptyReadOnlyMessage')}
      action={hasAccessZone ? createDoorAction : createZoneAction}
      secondaryAction={importAction}
    />
  );
}
