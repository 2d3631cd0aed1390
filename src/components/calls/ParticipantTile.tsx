import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ParticipantView } from '@/src/hooks/useCall';
import { useServices } from '@/src/hooks/useServices';
import { joinDetails } from '@/src/i18n/format';
import { colorTokens, radiusScale, spacingScale } from '@/src/theme/tokens';

import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { InitialsAvatar } from '../ui/InitialsAvatar';
import { Touchable } from '../ui/Touchable';

type Props = { participant: ParticipantView; isSmall?: boolean; onEnlarge?: () => void };

export function ParticipantTile({ participant, isSmall, onEnlarge }: Props): ReactElement {
  const { t } = useTranslation();
  const { VideoView } = useServices().calls;
  const { name, isOwn, isMuted, isMirrored, status, videoTrack } = participant;
  const label = isOwn ? t('tickets.you') : name;

  return (
    <View style={[styles.tile, videoTrack && styles.videoTile]} testID="participant-tile">
      {videoTrack ? (
        <VideoView track={videoTrack} isMirrored={isMirrored} />
      ) : (
        <InitialsAvatar name={name} size={isSmall ? 'medium' : 'large'} />
      )}
      {status !== 'connected' && (
        <AppText variant="badge" color={status === 'failed' ? 'critical' : 'tertiary'} isCentered>
          {t(`calls.peerStatus.${status}`)}
        </AppText>
      )}
      <View
        accessible
        aria-label={joinDetails(label, isMuted && t('calls.muted'))}
        style={[styles.nameTag, videoTrack && styles.videoNameTag]}
      >
        <Icon name={isMuted ? 'mic-off' : 'mic'} size="small" color={isMuted ? 'critical' : 'positive'} />
        <AppText variant="label" numberOfLines={1} style={styles.name}>
          {label}
        </AppText>
      </View>
      {onEnlarge && (
        <Touchable
          aria-label={t('calls.enlarge', { name: label })}
          onPress={onEnlarge}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacingScale.xs,
    overflow: 'hidden',
    paddingBottom: spacingScale.lg,
    borderRadius: radiusScale.card,
    borderWidth: 1,
    borderColor: colorTokens.cardBorder,
    backgroundColor: colorTokens.card,
  },
  videoTile: { borderColor: colorTokens.positive },
  nameTag: {
    position: 'absolute',
    left: spacingScale.xs,
    bottom: spacingScale.xs,
    maxWidth: '92%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: spacingScale.sm,
    paddingVertical: spacingScale.xs,
    borderRadius: radiusScale.round,
  },
  videoNameTag: { margin: spacingScale.xs, backgroundColor: colorTokens.scrim },
  name: { flexShrink: 1 },
});
