import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getDueStatus } from '@/server/src/rules/recurrence';
import type { UserProperty } from '@/src/database/repositories/properties';
import { getPropertyPath } from '@/src/domain/routes';
import { useReminders } from '@/src/hooks/useReminders';
import { formatCalendarDate } from '@/src/i18n/format';
import { colorTokens, spacingScale } from '@/src/theme/tokens';

import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { SurfaceCard } from '../ui/SurfaceCard';

type Props = { userProperties: UserProperty[] };

/** The most urgent reminder across `userProperties`. Renders nothing without an active reminder. */
export function ChecksSummaryCard({ userProperties }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { data: page } = useReminders({ propertyIds: userProperties.map((property) => property.id) }, 1);
  const reminder = page?.reminders[0];
  if (!page || !reminder?.active) {
    return null;
  }
  const status = getDueStatus(reminder.nextDue, page.today);

  return (
    <SurfaceCard
      isSummary
      accentColorHex={colorTokens.action}
      onPress={() => router.navigate(getPropertyPath(reminder.propertyId, 'reminders'))}
      style={styles.card}
    >
      <AppText variant="overline" color="action">
        {formatCalendarDate(page.today, 'weekday')}
      </AppText>
      <AppText variant="heading">{t(`reminders.summary.${status}`, { count: page.counts[status] })}</AppText>
      <View style={styles.footer}>
        <AppText color="secondary" numberOfLines={2} style={styles.detail}>
          {t(status === 'overdue' ? 'reminders.summary.oldest' : 'reminders.summary.next', {
            name: reminder.targetLabel ?? reminder.title,
            propertyName: userProperties.find((property) => property.id === reminder.propertyId)?.name,
          })}
        </AppText>
        <Icon name="arrow-right" color="action" />
      </View>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacingScale.sm, marginBottom: spacingScale.md },
  footer: { flexDirection: 'row', alignItems: 'center', gap: spacingScale.md },
  detail: { flex: 1 },
});
