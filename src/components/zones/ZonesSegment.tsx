import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ZONE_KINDS } from '@/server/src/rules/enums';
import { useCreateAction } from '@/src/hooks/useCreateAction';
import { useImportAction } from '@/src/hooks/useImportAction';
import { useCurrentProperty } from '@/src/hooks/useProperties';
import { useZonesWithDoors } from '@/src/hooks/useZones';

import { ZoneCard } from './ZoneCard';
import { FloatingAction } from '../layout/FloatingAction';
import { SectionedList } from '../layout/SectionedList';
import { EmptyStateView } from '../ui/EmptyStateView';
import { QueryContent } from '../ui/QueryContent';

export function ZonesSegment(): ReactElement {
  const { t } = useTranslation();
  const { property } = useCurrentProperty();
  const query = useZonesWithDoors(property.id);
  const importAction = useImportAction();
  const createAction = useCreateAction('zone', t('zones.create'));

  return (
    <QueryContent query={query}>
      {(zones) => (
        <>
          <SectionedList
            sections={ZONE_KINDS.map((kind) => ({
              title: t(`zones.section.${kind}`),
              items: zones.filter((zone) => zone.kind === kind),
            }))}
            hasCardItems
            renderItem={(zone) => <ZoneCard zone={zone} />}
            emptyState={
              <EmptyStateView
                icon="grid"
                title={t('zones.emptyTitle')}
                message={t(createAction ? 'zones.emptyMessage' : 'zones.emptyReadOnlyMessage')}
                action={createAction}
                secondaryAction={importAction}
              />
            }
          />
          {zones.length > 0 && createAction && <FloatingAction {...createAction} />}
        </>
      )}
    </QueryContent>
  );
}
