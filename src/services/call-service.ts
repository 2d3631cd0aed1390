import type { ComponentType } from 'react';

import type { IceServer } from '@/src/api/generated/types.gen';

// The parts of WebRTC that react-native-webrtc and browsers have in common.

export type MediaTrack = { readonly id: string; readonly kind: string; enabled: boolean; stop(): void };
export type CameraFacing = 'user' | 'environment';
export type IceCandidate = { candidate: string; sdpMid?: string | null; sdpMLineIndex?: number | null };

type Transceiver = {
  direction: string;
  readonly sender: { replaceTrack(track: MediaTrack | null): Promise<void> };
  readonly receiver: { readonly track: MediaTrack | null };
};

export type PeerConnection = {
  readonly connectionState: string;
  readonly localDescription: { sdp: string } | null;
  readonly remoteDescription: { sdp: string } | null;
  addTransceiver(kind: 'audio' | 'video', options: { direction: 'sendrecv' }): unknown;
  getTransceivers(): Transceiver[];
  /** Creates and applies the offer or the answer that the signalling state requires. */
  setLocalDescription(): Promise<void>;
  setRemoteDescription(description: { type: 'offer' | 'answer'; sdp: string }): Promise<void>;
  addIceCandidate(candidate: IceCandidate): Promise<void>;
  close(): void;
};

export type PeerListeners = {
  onIceCandidate(candidate: IceCandidate): void;
  onTrack(track: MediaTrack): void;
  onStateChange(): void;
};

/** Fills its parent. Android draws a video with `isOverlay` above other videos. */
export type VideoViewProps = { track: MediaTrack; isMirrored: boolean; isOverlay?: boolean };

export type CallService = {
  /** The connection plays the audio that it receives. */
  createPeerConnection(iceServers: IceServer[], listeners: PeerListeners): PeerConnection;
  /** Asks for the permission, and rejects when it is denied or the device is unavailable. */
  openTrack(
    constraints: { audio: true } | { video: { facingMode: CameraFacing; width: number; height: number } },
  ): Promise<MediaTrack | undefined>;
  closeTrack(track: MediaTrack): void;
  /** Routes audio to a connected headset, or else to the speaker. */
  startAudioSession(): Promise<void>;
  stopAudioSession(): void;
  setSpeakerOn(isSpeakerOn: boolean): void;
  VideoView: ComponentType<VideoViewProps>;
};
