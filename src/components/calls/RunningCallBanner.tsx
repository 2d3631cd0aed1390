import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useCallAction, useCallParticipants, useCurrentCall } from '@/src/hooks/useCall';
import { useMemberNames } from '@/src/hooks/useMemberships';
import { useCurrentProperty } from '@/src/hooks/useProperties';
import { spacingScale } from '@/src/theme/tokens';

import { NoticeBanner } from '../ui/NoticeBanner';

/** Invites the user to the property's call. Renders nothing without a call, or once the user is in it. */
export function RunningCallBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { property } = useCurrentProperty();
  const { session } = useCurrentCall();
  const callAction = useCallAction();
  const participants = useCallParticipants(property.id);
  const getMemberName = useMemberNames(property.id);
  if (!participants[0] || session?.propertyId === property.id) {
    return null;
  }

  return (
    <View style={styles.container}>
      <NoticeBanner
        tone="positive"
        icon="phone-call"
        message={t('calls.running', {
          count: participants.length,
          name: getMemberName(participants[0].userId),
        })}
        action={callAction}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacingScale.page, paddingBottom: spacingScale.sm },
});
