import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { updateRecord } from '@/src/application/records';
import type { ReminderDetails } from '@/src/database/repositories/reminders';
import { useAction } from '@/src/hooks/useAction';
import { useRuntime } from '@/src/hooks/useRuntime';
import { formatReminderName } from '@/src/i18n/reminder-text';

import { EditAndDeleteButtons } from '../records/EditAndDeleteButtons';

type Props = { reminder: ReminderDetails };

/** The header buttons of a reminder's screen, for those who may edit it. */
export function ReminderActions({ reminder }: Props): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();

  const toggleActive = useAction(() =>
    updateRecord(runtime, 'reminder', reminder, { active: !reminder.active }),
  );

  return (
    <EditAndDeleteButtons
      entity="reminder"
      record={reminder}
      name={formatReminderName(reminder)}
      editLabel={t('reminders.edit')}
      deleteLabel={t('reminders.delete')}
      otherActions={[
        reminder.active
          ? { label: t('reminders.pause'), icon: 'pause', onPress: toggleActive.run }
          : { label: t('reminders.resume'), icon: 'play', onPress: toggleActive.run },
      ]}
    />
  );
}
