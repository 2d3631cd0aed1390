import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Invitation } from '@/src/api/generated/types.gen';
import { respondToInvitation } from '@/src/application/invitations';
import { useAction } from '@/src/hooks/useAction';
import { useFeedback } from '@/src/hooks/useFeedback';
import { useRuntime } from '@/src/hooks/useRuntime';
import { joinDetails } from '@/src/i18n/format';
import { colorTokens, spacingScale } from '@/src/theme/tokens';

import { AppText } from '../ui/AppText';
import { PillButton } from '../ui/PillButton';
import { SurfaceCard } from '../ui/SurfaceCard';

type Props = { invitation: Invitation };

export function InvitationCard({ invitation }: Props): ReactElement {
  const { membershipId, propertyName, inviterName, role, trade } = invitation;
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { showDialog } = useFeedback();

  const accept = useAction(() => respondToInvitation(runtime, membershipId, 'accept'));
  const decline = useAction(async () => {
    const isConfirmed = await showDialog({
      title: t('properties.declineTitle', { name: propertyName }),
      message: t('properties.declineMessage'),
      confirmLabel: t('properties.decline'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await respondToInvitation(runtime, membershipId, 'decline');
    }
  });

  return (
    <SurfaceCard isSummary accentColorHex={colorTokens.action} style={styles.card}>
      <AppText variant="overline" color="action">
        {t('properties.invitation')}
      </AppText>
      <AppText variant="heading">{propertyName}</AppText>
      <AppText color="secondary">
        {joinDetails(
          inviterName && t('properties.invitedBy', { name: inviterName }),
          t(`terms.role.${role}`),
          trade && t(`terms.trade.${trade}`),
        )}
      </AppText>
      <View style={styles.actions}>
        <PillButton
          label={t('properties.decline')}
          variant="secondary"
          isCompact
          onPress={decline.run}
          style={styles.action}
        />
        <PillButton
          label={t('properties.accept')}
          isCompact
          isLoading={accept.isPending}
          onPress={accept.run}
          style={styles.action}
        />
      </View>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacingScale.xs, marginBottom: spacingScale.md },
  actions: { flexDirection: 'row', gap: spacingScale.sm, marginTop: spacingScale.md },
  action: { flex: 1 },
});
