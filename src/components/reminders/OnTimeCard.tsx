import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { countActiveReminders, type ReminderCounts } from '@/src/domain/reminder-status';
import { joinDetails } from '@/src/i18n/format';
import { spacingScale } from '@/src/theme/tokens';

import { OnTimeRing } from './OnTimeRing';
import { AppText } from '../ui/AppText';
import { SurfaceCard } from '../ui/SurfaceCard';

type Props = { counts: ReminderCounts };

export function OnTimeCard({ counts }: Props): ReactElement | null {
  const { t } = useTranslation();
  const activeCount = countActiveReminders(counts);
  if (activeCount === 0) {
    return null;
  }

  return (
    <SurfaceCard isSummary style={styles.card}>
      <OnTimeRing counts={counts} isLarge />
      <View style={styles.texts}>
        <AppText variant="rowTitle">
          {t('reminders.onTime', { count: activeCount, onTimeCount: activeCount - counts.overdue })}
        </AppText>
        <AppText variant="caption" color="tertiary">
          {joinDetails(
            counts.overdue > 0
              ? t('reminders.overdueCount', { count: counts.overdue })
              : t('reminders.noneOverdue'),
            counts.due > 0 && t('reminders.dueCount', { count: counts.due }),
          )}
        </AppText>
      </View>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacingScale.lg,
    marginBottom: spacingScale.sm,
    paddingVertical: spacingScale.lg,
  },
  texts: { flex: 1, gap: spacingScale.xxs },
});
