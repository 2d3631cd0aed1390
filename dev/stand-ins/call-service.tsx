import { type CSSProperties, type ReactElement, useEffect, useRef } from 'react';

import type { CallService, VideoViewProps } from '@/src/services/call-service';

const VIDEO_STYLE: CSSProperties = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  objectFit: 'cover',
  pointerEvents: 'none',
};

function BrowserVideoView({ track, isMirrored }: VideoViewProps): ReactElement {
  const videoRef = useRef<HTMLVideoElement>(null);
  useEffect(() => {
    if (videoRef.current && track instanceof MediaStreamTrack) {
      videoRef.current.srcObject = new MediaStream([track]);
    }
  }, [track]);

  return (
    <video
      ref={videoRef}
      autoPlay
      muted
      playsInline
      style={{ ...VIDEO_STYLE, scale: isMirrored ? '-1 1' : 'none' }}
    />
  );
}

/** The browser's WebRTC. A browser has no earpiece, so the speaker setting has no effect. */
export function createBrowserCallService(): CallService {
  return {
    createPeerConnection(iceServers, listeners) {
      const connection = new RTCPeerConnection({ iceServers });
      const audio = Object.assign(new Audio(), { autoplay: true });
      connection.onconnectionstatechange = listeners.onStateChange;
      connection.onicecandidate = ({ candidate }) => candidate && listeners.onIceCandidate(candidate);
      connection.ontrack = ({ track }) => {
        if (track.kind === 'audio') {
          audio.srcObject = new MediaStream([track]);
        }
        listeners.onTrack(track);
      };
      return connection;
    },
    openTrack: async (constraints) => (await navigator.mediaDevices.getUserMedia(constraints)).getTracks()[0],
    closeTrack: (track) => track.stop(),
    startAudioSession: async () => undefined,
    stopAudioSession: () => undefined,
    setSpeakerOn: () => undefined,
    VideoView: BrowserVideoView,
  };
}
