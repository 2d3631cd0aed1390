import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { TicketView } from '@/src/database/repositories/tickets';
import { getRecordPath } from '@/src/domain/routes';
import { useMemberNames } from '@/src/hooks/useMemberships';
import { radiusScale, sizeScale, spacingScale } from '@/src/theme/tokens';

import { FailurePhoto } from './FailurePhoto';
import { TicketBadges } from './TicketBadges';
import { ENTITY_ICONS } from '../records/entity-icons';
import { AppText } from '../ui/AppText';
import { FilterChip } from '../ui/FilterChip';
import { InitialsAvatar } from '../ui/InitialsAvatar';
import { SurfaceCard } from '../ui/SurfaceCard';
import { Touchable } from '../ui/Touchable';

type Props = { ticket: TicketView; canEdit: boolean; onOpenDetails: () => void };

/** The card above the chat. It shortens long text, which the details screen shows in full. */
export function TicketSummary({ ticket, canEdit, onOpenDetails }: Props): ReactElement {
  const { t } = useTranslation();
  const getMemberName = useMemberNames(ticket.scopeId);
  const { link } = ticket;
  const assigneeName = ticket.assigneeId === null ? null : getMemberName(ticket.assigneeId);

  return (
    <SurfaceCard isSummary style={styles.card}>
      <TicketBadges ticket={ticket} canChangeState={canEdit} />
      <View style={styles.row}>
        <Touchable onPress={onOpenDetails} style={styles.texts}>
          <AppText variant="heading" numberOfLines={2}>
            {ticket.title}
          </AppText>
          {ticket.description !== '' && (
            <AppText color="secondary" numberOfLines={2}>
              {ticket.description}
            </AppText>
          )}
        </Touchable>
        {ticket.inspectionId !== null && (
          <FailurePhoto inspectionId={ticket.inspectionId} variant="thumbnail" style={styles.photo} />
        )}
      </View>
      {ticket.kind === 'work' && (
        <View style={styles.row}>
          {link && (
            <View style={styles.link}>
              <FilterChip
                label={link.label}
                icon={ENTITY_ICONS[link.entity]}
                onPress={() => router.navigate(getRecordPath(ticket.scopeId, link.entity, link.id))}
              />
            </View>
          )}
          <View style={styles.assignee}>
            <AppText variant="caption" color="tertiary" numberOfLines={1} style={styles.assigneeName}>
              {assigneeName ?? t('tickets.unassigned')}
            </AppText>
            {assigneeName !== null && <InitialsAvatar name={assigneeName} size="small" />}
          </View>
        </View>
      )}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacingScale.sm, padding: spacingScale.lg, paddingBottom: spacingScale.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacingScale.md },
  texts: { flex: 1, justifyContent: 'center', gap: spacingScale.xxs, minHeight: sizeScale.touchTarget },
  photo: { width: sizeScale.control, height: sizeScale.control, borderRadius: radiusScale.tile },
  link: { maxWidth: '55%' },
  assignee: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacingScale.sm,
  },
  assigneeName: { flexShrink: 1 },
});
