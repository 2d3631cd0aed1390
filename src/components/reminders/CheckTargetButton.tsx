import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getDueStatus } from '@/server/src/rules/recurrence';
import { buildReminderSubject } from '@/src/domain/inspection-form';
import { useInspectionSheet } from '@/src/hooks/useInspectionSheet';
import { useCurrentProperty } from '@/src/hooks/useProperties';
import { useReminders } from '@/src/hooks/useReminders';
import { useToday } from '@/src/hooks/useToday';
import { formatDueState, getFireDoorChecklist } from '@/src/i18n/reminder-text';

import type { DoorOrComponent } from '../records/DoorOrComponentInput';
import { type MenuAction, MenuSheet } from '../ui/MenuSheet';
import { PillButton } from '../ui/PillButton';

type Props = { target: DoorOrComponent };

/**
 * Starts the target's only due reminder, or a spot check when it has no reminder. Otherwise the user chooses,
 * because completing an upcoming reminder after a repair would skip its next occurrence.
 */
export function CheckTargetButton({ target }: Props): ReactElement {
  const { t } = useTranslation();
  const { property } = useCurrentProperty();
  const today = useToday();
  const openInspectionSheet = useInspectionSheet();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const query = useReminders({ propertyIds: [property.id], targetId: target.id });
  const reminders = query.data?.reminders.filter((reminder) => reminder.active) ?? [];

  function startSpotCheck(): void {
    openInspectionSheet({
      title: t('reminders.inspection.spotCheck'),
      targetType: target.entity,
      targetId: target.id,
      checklist: reminders[0]?.checklist ?? (target.entity === 'door' ? getFireDoorChecklist() : []),
      occurrence: null,
    });
  }

  function handlePress(): void {
    const [dueReminder, ...otherDueReminders] = reminders.filter(
      ({ nextDue }) => getDueStatus(nextDue, today) !== 'upcoming',
    );
    if (reminders.length === 0) {
      startSpotCheck();
    } else if (dueReminder && otherDueReminders.length === 0) {
      openInspectionSheet(buildReminderSubject(dueReminder));
    } else {
      setIsMenuOpen(true);
    }
  }

  const actions: MenuAction[] = [
    ...reminders.map((reminder): MenuAction => ({
      label: reminder.title,
      icon: 'bell',
      description: formatDueState(reminder, today),
      onPress: () => openInspectionSheet(buildReminderSubject(reminder)),
    })),
    {
      label: t('reminders.inspection.spotCheck'),
      icon: 'check-square',
      description: t('reminders.inspection.spotCheckHint'),
      onPress: startSpotCheck,
    },
  ];

  return (
    <>
      <PillButton
        label={t(`reminders.inspection.checkTarget.${target.entity}`)}
        icon="check-square"
        isLoading={query.isPending}
        onPress={handlePress}
      />
      {isMenuOpen && (
        <MenuSheet
          title={t('reminders.inspection.chooseCheck')}
          actions={actions}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </>
  );
}
