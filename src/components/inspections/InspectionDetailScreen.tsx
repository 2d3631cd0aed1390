import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { InspectionDetails } from '@/src/database/repositories/inspections';
import { useMemberNames } from '@/src/hooks/useMemberships';
import { useCurrentProperty } from '@/src/hooks/useProperties';
import { useTicket } from '@/src/hooks/useTickets';
import { formatCalendarDate, formatTimestamp, joinDetails } from '@/src/i18n/format';
import { formatChecklistResult } from '@/src/i18n/reminder-text';

import { ChecklistRow } from './ChecklistRow';
import { InspectionResultCard } from './InspectionResultCard';
import { ConflictNotice } from '../history/ConflictNotice';
import { RecordHistory } from '../history/RecordHistory';
import { PageHeader } from '../layout/PageHeader';
import { ScreenContainer } from '../layout/ScreenContainer';
import { ScrollContent } from '../layout/ScrollContent';
import { UploadFailureNotice } from '../photos/UploadFailureNotice';
import { EditAndDeleteButtons } from '../records/EditAndDeleteButtons';
import { RecordHeading } from '../records/RecordHeading';
import { APPEARANCE_BY_RESULT } from '../reminders/status-appearance';
import { TargetFacts } from '../reminders/TargetFacts';
import { TicketRow } from '../tickets/TicketRow';
import { InitialsAvatar } from '../ui/InitialsAvatar';
import { ItemRow } from '../ui/ItemRow';
import { RowGroup } from '../ui/RowGroup';
import { Section } from '../ui/Section';
import { StatusBadge } from '../ui/StatusBadge';

type Props = { inspection: InspectionDetails };

export function InspectionDetailScreen({ inspection }: Props): ReactElement {
  const { t } = useTranslation();
  const { property } = useCurrentProperty();
  const getMemberName = useMemberNames(property.id);
  const { data: ticket } = useTicket(property.id, inspection.ticketId);
  const name = joinDetails(inspection.title, formatCalendarDate(inspection.doneAt));
  const authorName = getMemberName(inspection.doneBy);

  return (
    <ScreenContainer>
      <PageHeader
        actions={
          <EditAndDeleteButtons
            entity="inspection"
            record={inspection}
            name={name}
            editLabel={t('reminders.inspection.edit')}
            deleteLabel={t('reminders.inspection.delete')}
          />
        }
      />
      <ScrollContent>
        <RecordHeading overline={t('terms.entity.inspection')} title={inspection.title} />
        <ConflictNotice entity="inspection" record={inspection} />
        <UploadFailureNotice photos={inspection.photos} />
        <InspectionResultCard inspection={inspection} getAuthorName={getMemberName} />
        <TargetFacts targetId={inspection.targetId}>
          {ticket && <TicketRow ticket={ticket} />}
          <ItemRow
            title={authorName}
            subtitle={t('reminders.inspection.doneAt', { time: formatTimestamp(inspection.doneAt) })}
            leading={<InitialsAvatar name={authorName} />}
          />
        </TargetFacts>
        {inspection.checklist.length > 0 && (
          <Section title={t('terms.field.checklist')} detail={formatChecklistResult(inspection.checklist)}>
            <RowGroup>
              {inspection.checklist.map(({ label, passed }, index) => (
                <ChecklistRow key={index} label={label}>
                  <StatusBadge
                    label={t(passed ? 'reminders.inspection.itemPassed' : 'reminders.inspection.itemFailed')}
                    {...APPEARANCE_BY_RESULT[passed ? 'pass' : 'fail']}
                  />
                </ChecklistRow>
              ))}
            </RowGroup>
          </Section>
        )}
        <RecordHistory entity="inspection" record={inspection} />
      </ScrollContent>
    </ScreenContainer>
  );
}
