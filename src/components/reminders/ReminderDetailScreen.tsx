import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { canCreateRecord } from '@/server/src/rules/permissions';
import type { ReminderDetails } from '@/src/database/repositories/reminders';
import { buildReminderSubject } from '@/src/domain/inspection-form';
import { useInspectionSheet } from '@/src/hooks/useInspectionSheet';
import { useMemberNames } from '@/src/hooks/useMemberships';
import { useCurrentProperty } from '@/src/hooks/useProperties';

import { ReminderActions } from './ReminderActions';
import { ScheduleCard } from './ScheduleCard';
import { TargetFacts } from './TargetFacts';
import { ConflictNotice } from '../history/ConflictNotice';
import { RecordHistory } from '../history/RecordHistory';
import { ChecklistRow } from '../inspections/ChecklistRow';
import { PastInspections } from '../inspections/PastInspections';
import { ActionBar } from '../layout/ActionBar';
import { PageHeader } from '../layout/PageHeader';
import { ScreenContainer } from '../layout/ScreenContainer';
import { ScrollContent } from '../layout/ScrollContent';
import { RecordHeading } from '../records/RecordHeading';
import { IconTile } from '../ui/IconTile';
import { InitialsAvatar } from '../ui/InitialsAvatar';
import { ItemRow } from '../ui/ItemRow';
import { PillButton } from '../ui/PillButton';
import { RowGroup } from '../ui/RowGroup';
import { Section } from '../ui/Section';

type Props = { reminder: ReminderDetails };

export function ReminderDetailScreen({ reminder }: Props): ReactElement {
  const { t } = useTranslation();
  const { property, actor } = useCurrentProperty();
  const getMemberName = useMemberNames(property.id);
  const openInspectionSheet = useInspectionSheet();
  const assigneeName = reminder.assigneeId && getMemberName(reminder.assigneeId);

  return (
    <ScreenContainer>
      <PageHeader actions={<ReminderActions reminder={reminder} />} />
      <ScrollContent>
        <RecordHeading overline={t('terms.entity.reminder')} title={reminder.title} />
        <ConflictNotice entity="reminder" record={reminder} />
        <ScheduleCard reminder={reminder} />
        <TargetFacts targetId={reminder.targetId}>
          {assigneeName === null ? (
            <ItemRow
              title={t('reminders.unassigned')}
              subtitle={t('reminders.unassignedHint')}
              leading={<IconTile icon="users" />}
            />
          ) : (
            <ItemRow
              title={assigneeName}
              subtitle={t('terms.field.assigneeId')}
              leading={<InitialsAvatar name={assigneeName} />}
            />
          )}
        </TargetFacts>
        <PastInspections filter={{ reminderId: reminder.id }} />
        {reminder.checklist.length > 0 && (
          <Section title={t('terms.field.checklist')} detail={reminder.checklist.length}>
            <RowGroup>
              {reminder.checklist.map((label, index) => (
                <ChecklistRow key={index} label={label} />
              ))}
            </RowGroup>
          </Section>
        )}
        <RecordHistory entity="reminder" record={reminder} />
      </ScrollContent>
      {reminder.active && canCreateRecord(actor, 'inspection') && (
        <ActionBar>
          <PillButton
            label={t('reminders.inspection.markDone')}
            icon="check"
            onPress={() => openInspectionSheet(buildReminderSubject(reminder))}
          />
        </ActionBar>
      )}
    </ScreenContainer>
  );
}
