import dayjs from 'dayjs';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isUnresolved } from '@/server/src/rules/tickets';
import type { TicketView } from '@/src/database/repositories/tickets';
import { getMessageExcerpt, hasUnreadMessage } from '@/src/domain/messages';
import { getTicketPath } from '@/src/domain/tickets';
import { useMemberNames } from '@/src/hooks/useMemberships';
import { useMessageAuthorNames } from '@/src/hooks/useMessages';
import { useCurrentUser } from '@/src/hooks/useSession';
import { formatRelativeDay, formatTimeOfDay, joinDetails } from '@/src/i18n/format';
import { colorTokens, radiusScale, spacingScale } from '@/src/theme/tokens';

import { TicketBadges } from './TicketBadges';
import { AppText } from '../ui/AppText';
import { SurfaceCard } from '../ui/SurfaceCard';

type Props = { ticket: TicketView };

function formatActivityTime(timestamp: string): string {
  return dayjs().isSame(timestamp, 'day') ? formatTimeOfDay(timestamp) : formatRelativeDay(timestamp);
}

export function TicketCard({ ticket }: Props): ReactElement {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const getMemberName = useMemberNames(ticket.scopeId);
  const getAuthorName = useMessageAuthorNames(ticket.scopeId);
  const { lastMessage } = ticket;
  const isUnread = hasUnreadMessage(ticket, user.id);
  const details = joinDetails(ticket.link?.label, ticket.assigneeId && getMemberName(ticket.assigneeId));
  const preview = lastMessage
    ? t('common.labelAndValue', {
        label: lastMessage.authorId === user.id ? t('tickets.you') : getAuthorName(lastMessage),
        value: getMessageExcerpt(lastMessage.body) || t('terms.entity.photo'),
      })
    : ticket.description;

  return (
    <SurfaceCard onPress={() => router.navigate(getTicketPath(ticket))} style={styles.card}>
      <View style={styles.titleRow}>
        <AppText
          variant="rowTitle"
          color={isUnresolved(ticket) ? 'primary' : 'secondary'}
          numberOfLines={2}
          style={styles.text}
        >
          {ticket.title}
        </AppText>
        <AppText variant="caption" color={isUnread ? 'progress' : 'tertiary'}>
          {formatActivityTime(lastMessage?.sentAt ?? ticket.createdAt)}
        </AppText>
      </View>
      {details !== '' && (
        <AppText variant="caption" color="tertiary" numberOfLines={1}>
          {details}
        </AppText>
      )}
      {preview !== '' && (
        <View style={styles.previewRow}>
          <AppText
            variant={isUnread ? 'label' : 'caption'}
            color={isUnread ? 'primary' : 'secondary'}
            numberOfLines={1}
            style={styles.text}
          >
            {preview}
          </AppText>
          {isUnread && <View role="img" aria-label={t('tickets.unread')} style={styles.unreadDot} />}
        </View>
      )}
      <View style={styles.badges}>
        <TicketBadges ticket={ticket} />
      </View>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: 3, marginBottom: 10, paddingVertical: 14 },
  titleRow: { flexDirection: 'row', alignItems: 'baseline', gap: spacingScale.md },
  previewRow: { flexDirection: 'row', alignItems: 'center', gap: spacingScale.md },
  text: { flex: 1 },
  unreadDot: {
    width: 10,
    height: 10,
    borderRadius: radiusScale.round,
    backgroundColor: colorTokens.progress,
  },
  badges: { marginTop: 6 },
});
