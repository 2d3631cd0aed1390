import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { canCreateRecord } from '@/server/src/rules/permissions';
import type { ComponentRow } from '@/src/database/repositories/components';
import type { DoorDetails } from '@/src/database/repositories/door-details';
import { useLinkedRecords } from '@/src/hooks/useLinks';
import { useCurrentProperty } from '@/src/hooks/useProperties';

import { LinkedMeasures } from './LinkedMeasures';
import { ComponentDocuments } from '../documents/ComponentDocuments';
import { DocumentRow } from '../documents/DocumentRow';
import { RecordHistory } from '../history/RecordHistory';
import { ActionBar } from '../layout/ActionBar';
import { ScrollContent } from '../layout/ScrollContent';
import { CheckTargetButton } from '../reminders/CheckTargetButton';
import { TargetChecks } from '../reminders/TargetChecks';
import { LinkedTickets } from '../tickets/LinkedTickets';
import { NewTicketButton } from '../tickets/NewTicketButton';
import { RowGroup } from '../ui/RowGroup';
import { Section } from '../ui/Section';

type Props = { entity: 'door' | 'component'; record: DoorDetails | ComponentRow; children: ReactNode };

/** Renders `children`, then the sections and actions that doors and components have in common. */
export function TargetDetailBody({ entity, record, children }: Props): ReactElement {
  const { t } = useTranslation();
  const { actor } = useCurrentProperty();
  const { certificate } = useLinkedRecords({ certificateId: record.certificateId });
  const target = { entity, id: record.id };

  return (
    <>
      <ScrollContent>
        {children}
        <LinkedTickets linkedId={record.id} />
        {certificate && (
          <Section title={t('terms.field.certificateId')}>
            <RowGroup>
              <DocumentRow document={certificate} />
            </RowGroup>
          </Section>
        )}
        <TargetChecks target={target} />
        {entity === 'component' && <ComponentDocuments componentId={record.id} />}
        <LinkedMeasures filter={entity === 'door' ? { doorId: record.id } : { componentId: record.id }} />
        <RecordHistory entity={entity} record={record} />
      </ScrollContent>
      {canCreateRecord(actor, 'inspection') && (
        <ActionBar>
          {canCreateRecord(actor, 'ticket') && <NewTicketButton linkedType={entity} linkedId={record.id} />}
          <CheckTargetButton target={target} />
        </ActionBar>
      )}
    </>
  );
}
