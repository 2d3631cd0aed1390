import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ReminderDetails } from '@/src/database/repositories/reminders';
import { getReminderStatus } from '@/src/domain/reminder-status';
import { useToday } from '@/src/hooks/useToday';
import { formatDueState, formatInterval } from '@/src/i18n/reminder-text';
import { spacingScale } from '@/src/theme/tokens';

import { DueDateTile } from './DueDateTile';
import { TONE_BY_REMINDER_STATUS } from './status-appearance';
import { AppText } from '../ui/AppText';
import { BadgeRow } from '../ui/BadgeRow';
import { PendingBadge } from '../ui/PendingBadge';
import { SurfaceCard } from '../ui/SurfaceCard';

type Props = { reminder: ReminderDetails };

export function ScheduleCard({ reminder }: Props): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const status = getReminderStatus(reminder, today);

  return (
    <SurfaceCard isSummary style={styles.card}>
      <DueDateTile nextDue={reminder.nextDue} status={status} />
      <View style={styles.texts}>
        <AppText variant="subheading" color={TONE_BY_REMINDER_STATUS[status]}>
          {formatDueState(reminder, today)}
        </AppText>
        <AppText color="secondary">{t('reminders.repeats', { interval: formatInterval(reminder) })}</AppText>
        {reminder.isPending && (
          <BadgeRow>
            <PendingBadge />
          </BadgeRow>
        )}
      </View>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacingScale.lg, padding: spacingScale.lg },
  texts: { flex: 1, gap: spacingScale.xxs },
});
