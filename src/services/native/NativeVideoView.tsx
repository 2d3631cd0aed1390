import { type ReactElement, useEffect, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { MediaStream, MediaStreamTrack, RTCView } from 'react-native-webrtc';

import type { VideoViewProps } from '../call-service';

const mountedStreams = new Set<MediaStream>();

/** Android crashes when it releases a stream that contains a released track. */
export function removeTrackFromViews(track: MediaStreamTrack): void {
  mountedStreams.forEach((stream) => stream.removeTrack(track));
}

export function NativeVideoView({ track, isMirrored, isOverlay }: VideoViewProps): ReactElement {
  const stream = useMemo(() => new MediaStream(track instanceof MediaStreamTrack ? [track] : []), [track]);
  useEffect(() => {
    mountedStreams.add(stream);
    return () => {
      mountedStreams.delete(stream);
      stream.release(false);
    };
  }, [stream]);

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
