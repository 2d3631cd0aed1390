import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { canCreateRecord } from '@/server/src/rules/permissions';
import { getReminderStatus } from '@/src/domain/reminder-status';
import { getCreatePath, getRecordPath } from '@/src/domain/routes';
import { useCurrentProperty } from '@/src/hooks/useProperties';
import { useReminders } from '@/src/hooks/useReminders';
import { joinDetails } from '@/src/i18n/format';
import { formatDueState, formatInterval } from '@/src/i18n/reminder-text';

import { TONE_BY_REMINDER_STATUS } from './status-appearance';
import { PastInspections } from '../inspections/PastInspections';
import type { DoorOrComponent } from '../records/DoorOrComponentInput';
import { IconTile } from '../ui/IconTile';
import { ItemRow } from '../ui/ItemRow';
import { RowGroup } from '../ui/RowGroup';
import { Section } from '../ui/Section';

type Props = { target: DoorOrComponent };

/** The reminders and past inspections of a door or component. */
export function TargetChecks({ target }: Props): ReactElement {
  const { t } = useTranslation();
  const { property, actor } = useCurrentProperty();
  const { data: page } = useReminders({ propertyIds: [property.id], targetId: target.id });
  const showsCreateRow = page?.reminders.length === 0 && canCreateRecord(actor, 'reminder');
  const createPath = `${getCreatePath(property.id, 'reminder')}?targetType=${target.entity}&targetId=${target.id}`;

  return (
    <>
      {page && (page.reminders.length > 0 || showsCreateRow) && (
        <Section title={t('terms.tab.reminders')}>
          <RowGroup>
            {page.reminders.map((reminder) => (
              <ItemRow
                key={reminder.id}
                title={reminder.title}
                subtitle={joinDetails(formatDueState(reminder, page.today), formatInterval(reminder))}
                leading={
                  <IconTile
                    icon="bell"
                    tone={TONE_BY_REMINDER_STATUS[getReminderStatus(reminder, page.today)]}
                  />
                }
                onPress={() => router.navigate(getRecordPath(property.id, 'reminder', reminder.id))}
              />
            ))}
            {showsCreateRow && (
              <ItemRow
                title={t('reminders.create')}
                leading={<IconTile icon="plus" />}
                onPress={() => router.navigate(createPath)}
              />
            )}
          </RowGroup>
        </Section>
      )}
      <PastInspections filter={{ targetId: target.id }} />
    </>
  );
}
