import { type ReactElement, useEffect, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { MediaStream, MediaStreamTrack, RTCView } from 'react-native-webrtc';

import type { VideoViewProps } from '../call-service';

export function NativeVideoView({ track, isMirrored, isOverlay }: VideoViewProps): ReactElement {
  const stream = useMemo(() => new MediaStream(track instanceof MediaStreamTrack ? [track] : []), [track]);
  useEffect(() => () => stream.release(false), [stream]);

  return (
    <RTCView
      streamURL={stream.toURL()}
      mirror={isMirrored}
      objectFit="cover"
      zOrder={isOverlay ? 1 : 0}
      style={StyleSheet.absoluteFill}
    />
  );
}
