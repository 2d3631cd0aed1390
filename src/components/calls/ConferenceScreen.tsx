import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Linking, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import type { CallSession } from '@/src/application/calls/call-session';
import { useAction } from '@/src/hooks/useAction';
import { useBackButton } from '@/src/hooks/useBackButton';
import { useBottomInset } from '@/src/hooks/useBottomInset';
import { useParticipantViews } from '@/src/hooks/useCall';
import { useCallDuration } from '@/src/hooks/useCallDuration';
import { useUserProperty } from '@/src/hooks/useProperties';
import { joinDetails } from '@/src/i18n/format';
import { spacingScale } from '@/src/theme/tokens';

import { CallControls } from './CallControls';
import { ParticipantGrid } from './ParticipantGrid';
import { ParticipantSheet } from './ParticipantSheet';
import { PageHeader } from '../layout/PageHeader';
import { ScreenContainer } from '../layout/ScreenContainer';
import { AppText } from '../ui/AppText';
import { CircleButton } from '../ui/CircleButton';
import { NoticeBanner } from '../ui/NoticeBanner';
import { PillButton } from '../ui/PillButton';

type Props = { session: CallSession };

export function ConferenceScreen({ session }: Props): ReactElement {
  const { t } = useTranslation();
  const bottomInset = useBottomInset();
  const { data: property } = useUserProperty(session.propertyId);
  const participants = useParticipantViews(session);
  const duration = useCallDuration(session);
  const deniedDevice = useStore(session.store, (state) => state.deniedDevice);
  const isJoined = useStore(session.store, (state) => state.status === 'joined');
  const openSettings = useAction(() => Linking.openSettings());
  const [isListOpen, setIsListOpen] = useState(false);

  function minimizeCall(): void {
    session.setMinimized(true);
  }

  useBackButton(minimizeCall);
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <View role="dialog" aria-modal aria-label={t('calls.title')} style={StyleSheet.absoluteFill}>
      <ScreenContainer>
        <PageHeader
          leading={<CircleButton icon="chevron-down" label={t('calls.minimize')} onPress={minimizeCall} />}
          actions={
            <CircleButton icon="users" label={t('calls.participants')} onPress={() => setIsListOpen(true)} />
          }
        >
          <AppText role="heading" variant="rowTitle" numberOfLines={1}>
            {property?.name}
          </AppText>
          <AppText variant="caption" color="tertiary" style={styles.duration}>
            {joinDetails(isJoined && t('calls.peopleCount', { count: participants.length }), duration)}
          </AppText>
        </PageHeader>
        <View style={[styles.content, { paddingBottom: bottomInset }]}>
          {deniedDevice && (
            <NoticeBanner
              tone="caution"
              icon={deniedDevice === 'camera' ? 'video-off' : 'mic-off'}
              message={t(`calls.denied.${deniedDevice}`)}
              action={{ label: t('settings.allow'), onPress: openSettings.run }}
            />
          )}
          {isJoined && participants.length === 1 && !deniedDevice && (
            <NoticeBanner tone="progress" icon="users" message={t('calls.waiting')} />
          )}
          <ParticipantGrid participants={participants} />
          <PillButton label={t('calls.browse')} icon="file-text" variant="secondary" onPress={minimizeCall} />
          <CallControls session={session} />
        </View>
      </ScreenContainer>
      {isListOpen && <ParticipantSheet participants={participants} onClose={() => setIsListOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  duration: { fontVariant: ['tabular-nums'] },
  content: {
    flex: 1,
    gap: spacingScale.md,
    paddingHorizontal: spacingScale.page,
    paddingTop: spacingScale.xs,
  },
});
