import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { updateRecord } from '@/src/application/records';
import type { ReminderDetails } from '@/src/database/repositories/reminders';
import { getEditPath } from '@/src/domain/routes';
import { useAction } from '@/src/hooks/useAction';
import { useDeleteAction } from '@/src/hooks/useDeleteAction';
import { useRuntime } from '@/src/hooks/useRuntime';
import { formatReminderName } from '@/src/i18n/reminder-text';

import { navigateBack } from '../layout/navigate-back';
import { CircleButton } from '../ui/CircleButton';
import { MenuButton } from '../ui/MenuButton';

type Props = { reminder: ReminderDetails };

/** The header buttons of a reminder's screen, for those who may edit it. */
export function ReminderActions({ reminder }: Props): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const name = formatReminderName(reminder);
  const toggleActive = useAction(() =>
    updateRecord(runtime, 'reminder', reminder, { active: !reminder.active }),
  );
  const deleteReminder = useDeleteAction({
    entity: 'reminder',
    record: reminder,
    name,
    onDeleted: navigateBack,
  });

  return (
    <>
      <CircleButton
        icon="edit-2"
        label={t('reminders.edit')}
        onPress={() => router.navigate(getEditPath(reminder.propertyId, 'reminder', reminder.id))}
      />
      <MenuButton
        title={name}
        actions={[
          reminder.active
            ? { label: t('reminders.pause'), icon: 'pause', onPress: toggleActive.run }
            : { label: t('reminders.resume'), icon: 'play', onPress: toggleActive.run },
          { label: t('reminders.delete'), icon: 'trash-2', isDestructive: true, onPress: deleteReminder.run },
        ]}
      />
    </>
  );
}
