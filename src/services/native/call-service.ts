import { PermissionsAndroid, Platform } from 'react-native';
import InCallManager from 'react-native-incall-manager';
import { mediaDevices, MediaStreamTrack, RTCIceCandidate, RTCPeerConnection } from 'react-native-webrtc';

import { NativeVideoView, removeTrackFromViews } from './NativeVideoView';
import type { CallService } from '../call-service';

const ANDROID_12_API_LEVEL = 31;

async function startAudioSession(): Promise<void> {
  if (Platform.OS === 'android' && Platform.Version >= ANDROID_12_API_LEVEL) {
    await PermissionsAndroid.request('android.permission.BLUETOOTH_CONNECT');
  }
  // The video mode uses a headset or else the speaker, keeps the screen on, and ignores the proximity sensor.
  InCallManager.start({ media: 'video' });
}

function setSpeakerOn(isSpeakerOn: boolean): void {
  InCallManager.setForceSpeakerphoneOn(isSpeakerOn);
  if (!isSpeakerOn && Platform.OS === 'android') {
    // Android has now selected the earpiece. It ignores a route whose device is not connected.
    void InCallManager.chooseAudioRoute('WIRED_HEADSET');
    void InCallManager.chooseAudioRoute('BLUETOOTH');
  }
}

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
      removeTrackFromViews(track);
      track.release();
    }
  },

  startAudioSession,
  stopAudioSession: () => InCallManager.stop(),
  setSpeakerOn,
  VideoView: NativeVideoView,
};
