import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Pressable } from 'react-native-gesture-handler';

import type { CallSession } from '@/src/application/calls/call-session';
import { useParticipantViews } from '@/src/hooks/useCall';
import { useCallDuration } from '@/src/hooks/useCallDuration';
import { useServices } from '@/src/hooks/useServices';
import { colorTokens, radiusScale, spacingScale } from '@/src/theme/tokens';

import { CallControls } from './CallControls';
import { DraggableWindow } from './DraggableWindow';
import { AppText } from '../ui/AppText';
import { InitialsAvatar } from '../ui/InitialsAvatar';

const SIZE = { width: 132, height: 200 };

type Props = { session: CallSession };

export function PictureInPicture({ session }: Props): ReactElement {
  const { t } = useTranslation();
  const { VideoView } = useServices().calls;
  const participants = useParticipantViews(session);
  const duration = useCallDuration(session);
  const participant = participants.find(({ videoTrack }) => videoTrack) ?? participants[0];

  return (
    <DraggableWindow {...SIZE}>
      <View style={styles.window} testID="picture-in-picture">
        {/* Gesture Handler's Pressable yields to the drag gesture. */}
        <Pressable
          role="button"
          aria-label={t('calls.return')}
          onPress={() => session.setMinimized(false)}
          style={styles.preview}
        >
          {participant?.videoTrack ? (
            <VideoView track={participant.videoTrack} isMirrored={participant.isMirrored} isOverlay />
          ) : (
            <InitialsAvatar name={participant?.name ?? ''} size="large" />
          )}
          <AppText variant="badge" numberOfLines={1} maxFontSizeMultiplier={1} style={styles.duration}>
            {duration}
          </AppText>
        </Pressable>
        <CallControls session={session} isCompact />
      </View>
    </DraggableWindow>
  );
}

const styles = StyleSheet.create({
  window: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radiusScale.card,
    borderWidth: 1,
    borderColor: colorTokens.positive,
    backgroundColor: colorTokens.card,
    boxShadow: `0 6px 24px ${colorTokens.scrim}`,
  },
  preview: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: spacingScale.lg,
    backgroundColor: colorTokens.raised,
  },
  duration: {
    position: 'absolute',
    top: spacingScale.sm,
    left: spacingScale.sm,
    overflow: 'hidden',
    paddingHorizontal: spacingScale.sm,
    paddingVertical: spacingScale.xs,
    borderRadius: radiusScale.round,
    backgroundColor: colorTokens.scrim,
    fontVariant: ['tabular-nums'],
  },
});
