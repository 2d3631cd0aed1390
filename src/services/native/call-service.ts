import InCallManager from 'react-native-incall-manager';
import { mediaDevices, MediaStreamTrack, RTCIceCandidate, RTCPeerConnection } from 'react-native-webrtc';

import { NativeVideoView } from './NativeVideoView';
import type { CallService } from '../call-service';

export const nativeCallService: CallService = {
  createPeerConnection(iceServers, listeners) {
    const connection = new RTCPeerConnection({ iceServers });
    connection.onconnectionstatechange = listeners.onStateChange;
    // The library declares these handlers' events without their fields.
    connection.onicecandidate = (event: object) => {
      if ('candidate' in event && event.candidate instanceof RTCIceCandidate) {
        listeners.onIceCandidate(event.candidate);
      }
    };
    connection.ontrack = (event: object) => {
      if ('track' in event && event.track instanceof MediaStreamTrack) {
        listeners.onTrack(event.track);
      }
    };
    return connection;
  },

  async openTrack(constraints) {
    const stream = await mediaDevices.getUserMedia(constraints);
    const [track] = stream.getTracks();
    stream.release(false);
    return track;
  },

  closeTrack(track) {
    track.stop();
    // Only `release` frees the camera for expo-camera.
    if (track instanceof MediaStreamTrack) {
      track.release();
    }
  },

  // The video mode keeps the screen on and ignores the proximity sensor, so that records stay browsable.
  startAudioSession: () => InCallManager.start({ media: 'video' }),
  stopAudioSession: () => InCallManager.stop(),
  setSpeakerOn: (isSpeakerOn) => InCallManager.setForceSpeakerphoneOn(isSpeakerOn),
  VideoView: NativeVideoView,
};
