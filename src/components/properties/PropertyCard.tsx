import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { UserProperty } from '@/src/database/repositories/properties';
import { countActiveReminders } from '@/src/domain/reminder-status';
import { getPropertyPath } from '@/src/domain/routes';
import { useOpenTicketCount } from '@/src/hooks/useOpenTicketCount';
import { useReminderCounts } from '@/src/hooks/useReminders';
import { spacingScale } from '@/src/theme/tokens';

import { OnTimeRing } from '../reminders/OnTimeRing';
import { AppText } from '../ui/AppText';
import { BadgeRow } from '../ui/BadgeRow';
import { PendingBadge } from '../ui/PendingBadge';
import { StatusBadge } from '../ui/StatusBadge';
import { SurfaceCard } from '../ui/SurfaceCard';

type Props = { property: UserProperty };

export function PropertyCard({ property }: Props): ReactElement {
  const { t } = useTranslation();
  const reminderCounts = useReminderCounts(property.id);
  const openTicketCount = useOpenTicketCount(property.id);

  function renderOverdueBadge(count: number): ReactElement {
    return count > 0 ? (
      <StatusBadge tone="critical" icon="bell" label={t('reminders.overdueCount', { count })} />
    ) : (
      <StatusBadge tone="positive" icon="check" label={t('reminders.noneOverdue')} />
    );
  }

  function renderTicketBadge(count: number): ReactElement {
    return count > 0 ? (
      <StatusBadge tone="progress" icon="message-square" label={t('reminders.openTickets', { count })} />
    ) : (
      <StatusBadge label={t('reminders.noOpenTickets')} />
    );
  }

  return (
    <SurfaceCard onPress={() => router.navigate(getPropertyPath(property.id))} style={styles.card}>
      <View style={styles.header}>
        <View style={styles.texts}>
          <AppText variant="overline" color="tertiary">
            {t(`terms.role.${property.role}`)}
          </AppText>
          <AppText variant="subheading" numberOfLines={2}>
            {property.name}
          </AppText>
          {property.addressLine !== '' && (
            <AppText variant="caption" color="tertiary" numberOfLines={2}>
              {property.addressLine}
            </AppText>
          )}
        </View>
        {reminderCounts && countActiveReminders(reminderCounts) > 0 && <OnTimeRing counts={reminderCounts} />}
      </View>
      <BadgeRow>
        {reminderCounts && renderOverdueBadge(reminderCounts.overdue)}
        {openTicketCount !== undefined && renderTicketBadge(openTicketCount)}
        {property.isPending && <PendingBadge />}
      </BadgeRow>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacingScale.md, marginBottom: spacingScale.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacingScale.md },
  texts: { flex: 1, gap: spacingScale.xs },
});
