import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { canEditRecord } from '@/server/src/rules/permissions';
import type { InspectionDetails } from '@/src/database/repositories/inspections';
import { getEditPath } from '@/src/domain/routes';
import { useDeleteAction } from '@/src/hooks/useDeleteAction';
import { useMemberNames } from '@/src/hooks/useMemberships';
import { useCurrentProperty } from '@/src/hooks/useProperties';
import { useTicket } from '@/src/hooks/useTickets';
import { formatCalendarDate, formatTimestamp, joinDetails } from '@/src/i18n/format';
import { formatChecklistResult } from '@/src/i18n/reminder-text';

import { ChecklistRow } from './ChecklistRow';
import { InspectionResultCard } from './InspectionResultCard';
import { ConflictNotice } from '../history/ConflictNotice';
import { RecordHistory } from '../history/RecordHistory';
import { navigateBack } from '../layout/navigate-back';
import { PageHeader } from '../layout/PageHeader';
import { ScreenContainer } from '../layout/ScreenContainer';
import { ScrollContent } from '../layout/ScrollContent';
import { UploadFailureNotice } from '../photos/UploadFailureNotice';
import { RecordHeading } from '../records/RecordHeading';
import { APPEARANCE_BY_RESULT } from '../reminders/status-appearance';
import { TargetFacts } from '../reminders/TargetFacts';
import { TicketRow } from '../tickets/TicketRow';
import { CircleButton } from '../ui/CircleButton';
import { InitialsAvatar } from '../ui/InitialsAvatar';
import { ItemRow } from '../ui/ItemRow';
import { MenuButton } from '../ui/MenuButton';
import { RowGroup } from '../ui/RowGroup';
import { Section } from '../ui/Section';
import { StatusBadge } from '../ui/StatusBadge';

type Props = { inspection: InspectionDetails };

export function InspectionDetailScreen({ inspection }: Props): ReactElement {
  const { t } = useTranslation();
  const { property, actor } = useCurrentProperty();
  const getMemberName = useMemberNames(property.id);
  const { data: ticket } = useTicket(property.id, inspection.ticketId);
  const name = joinDetails(inspection.title, formatCalendarDate(inspection.doneAt));
  const deleteInspection = useDeleteAction({
    entity: 'inspection',
    record: inspection,
    name,
    onDeleted: navigateBack,
  });
  const authorName = getMemberName(inspection.doneBy);

  const actions = (
    <>
      <CircleButton
        icon="edit-2"
        label={t('reminders.inspection.edit')}
        onPress={() => router.navigate(getEditPath(property.id, 'inspection', inspection.id))}
      />
      <MenuButton
        title={name}
        actions={[
          {
            label: t('reminders.inspection.delete'),
            icon: 'trash-2',
            isDestructive: true,
            onPress: deleteInspection.run,
          },
        ]}
      />
    </>
  );

  return (
    <ScreenContainer>
      <PageHeader actions={canEditRecord(actor, 'inspection', inspection) && actions} />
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
