import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import type { CallSession } from '@/src/application/calls/call-session';
import { colorTokens, radiusScale, spacingScale } from '@/src/theme/tokens';

import { CircleButton } from '../ui/CircleButton';

type Props = { session: CallSession; /** Shows only the mute and leave buttons. */ isCompact?: boolean };

const INVERTED_COLORS = { color: 'onBright', fill: 'primary' } as const;

export function CallControls({ session, isCompact = false }: Props): ReactElement {
  const { t } = useTranslation();
  const { isMuted, isCameraOn, isSpeakerOn, cameraFacing } = useStore(session.store);

  return (
    <View style={isCompact ? styles.compactBar : styles.bar}>
      <CircleButton
        icon={isMuted ? 'mic-off' : 'mic'}
        label={t(isMuted ? 'calls.unmute' : 'calls.mute')}
        isLarge={!isCompact}
        onPress={() => session.changeMedia({ isMuted: !isMuted })}
        {...(isMuted && INVERTED_COLORS)}
      />
      {!isCompact && (
        <>
          <CircleButton
            icon={isCameraOn ? 'video' : 'video-off'}
            label={t(isCameraOn ? 'calls.cameraOff' : 'calls.cameraOn')}
            isLarge
            onPress={() => session.changeMedia({ isCameraOn: !isCameraOn })}
            {...(!isCameraOn && INVERTED_COLORS)}
          />
          {isCameraOn && (
            <CircleButton
              icon="refresh-cw"
              label={t('calls.switchCamera')}
              isLarge
              onPress={() =>
                session.changeMedia({ cameraFacing: cameraFacing === 'user' ? 'environment' : 'user' })
              }
            />
          )}
          <CircleButton
            icon={isSpeakerOn ? 'volume-2' : 'volume'}
            label={t(isSpeakerOn ? 'calls.speakerOff' : 'calls.speakerOn')}
            isLarge
            onPress={() => session.setSpeakerOn(!isSpeakerOn)}
            {...(!isSpeakerOn && INVERTED_COLORS)}
          />
        </>
      )}
      <CircleButton
        icon="phone-off"
        label={t('calls.leave')}
        color="onBright"
        fill="critical"
        isLarge={!isCompact}
        onPress={() => session.end()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    justifyContent: 'space-around',
    marginHorizontal: -spacingScale.sm,
    padding: spacingScale.md,
    borderRadius: radiusScale.round,
    borderWidth: 1,
    borderColor: colorTokens.controlBorder,
    backgroundColor: colorTokens.card,
  },
  compactBar: { flexDirection: 'row', justifyContent: 'space-evenly', paddingVertical: spacingScale.sm },
});
