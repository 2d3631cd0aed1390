import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { canCreateRecord } from '@/server/src/rules/permissions';
import type { ReminderDetails } from '@/src/database/repositories/reminders';
import { buildReminderSubject } from '@/src/domain/inspection-form';
import { getReminderStatus } from '@/src/domain/reminder-status';
import { getRecordPath } from '@/src/domain/routes';
import { useInspectionSheet } from '@/src/hooks/useInspectionSheet';
import { useCurrentProperty } from '@/src/hooks/useProperties';
import { joinDetails } from '@/src/i18n/format';
import { formatDueState, formatInterval, formatReminderName } from '@/src/i18n/reminder-text';
import { spacingScale } from '@/src/theme/tokens';

import { DueDateTile } from './DueDateTile';
import { TONE_BY_REMINDER_STATUS } from './status-appearance';
import { AppText } from '../ui/AppText';
import { BadgeRow } from '../ui/BadgeRow';
import { CircleButton } from '../ui/CircleButton';
import { PendingBadge } from '../ui/PendingBadge';
import { SurfaceCard } from '../ui/SurfaceCard';
import { Touchable } from '../ui/Touchable';

type Props = { reminder: ReminderDetails; today: string };

export function ReminderCard({ reminder, today }: Props): ReactElement {
  const { t } = useTranslation();
  const { actor } = useCurrentProperty();
  const openInspectionSheet = useInspectionSheet();
  const status = getReminderStatus(reminder, today);

  // The buttons are siblings, because a screen reader cannot reach a button inside another.
  return (
    <SurfaceCard style={styles.card}>
      <Touchable
        onPress={() => router.navigate(getRecordPath(reminder.propertyId, 'reminder', reminder.id))}
        style={styles.link}
      >
        <DueDateTile nextDue={reminder.nextDue} status={status} />
        <View style={styles.texts}>
          <AppText variant="rowTitle" numberOfLines={2}>
            {reminder.title}
          </AppText>
          <AppText variant="caption" color="tertiary" numberOfLines={2}>
            {joinDetails(reminder.targetLabel, formatInterval(reminder))}
          </AppText>
          <BadgeRow>
            <AppText variant="label" color={TONE_BY_REMINDER_STATUS[status]}>
              {formatDueState(reminder, today)}
            </AppText>
            {reminder.isPending && <PendingBadge />}
          </BadgeRow>
        </View>
      </Touchable>
      {reminder.active && canCreateRecord(actor, 'inspection') && (
        <CircleButton
          icon="check"
          color="action"
          label={t('common.labelAndValue', {
            label: t('reminders.inspection.markDone'),
            value: formatReminderName(reminder),
          })}
          onPress={() => openInspectionSheet(buildReminderSubject(reminder))}
        />
      )}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacingScale.sm,
    marginBottom: 10,
    paddingVertical: 0,
    paddingHorizontal: 14,
  },
  link: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 14, paddingVertical: spacingScale.md },
  texts: { flex: 1, gap: 3 },
});
