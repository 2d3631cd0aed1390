import { createStore, type StoreApi } from 'zustand/vanilla';

import type { CallMediaState } from '@/src/api/generated/types.gen';
import type { CameraFacing, MediaTrack } from '@/src/services/call-service';

export type PeerState = {
  /** A `failed` connection is still being retried. */
  status: 'connecting' | 'connected' | 'failed';
  videoTrack: MediaTrack | null;
};

export type CallState = {
  status: 'joining' | 'joined' | 'reconnecting' | 'ended';
  /** This device's id in the call. Null unless `status` is `joined`. */
  participantId: string | null;
  peersByParticipantId: Record<string, PeerState>;
  isMinimized: boolean;
  isSpeakerOn: boolean;
  isMuted: boolean;
  isCameraOn: boolean;
  /** True while the user takes a photo, because only one component can use the camera. */
  isCameraSuspended: boolean;
  cameraFacing: CameraFacing;
  microphoneTrack: MediaTrack | null;
  cameraTrack: MediaTrack | null;
  /** The device that could not be opened most recently. */
  deniedDevice: 'microphone' | 'camera' | null;
};

export type CallStore = StoreApi<CallState>;

export function createCallStore(): CallStore {
  return createStore<CallState>(() => ({
    status: 'joining',
    participantId: null,
    peersByParticipantId: {},
    isMinimized: false,
    isSpeakerOn: true,
    isMuted: false,
    isCameraOn: false,
    isCameraSuspended: false,
    cameraFacing: 'user',
    microphoneTrack: null,
    cameraTrack: null,
    deniedDevice: null,
  }));
}

/** Returns what the other participants are told about this device. */
export function getMediaState({ isMuted, cameraTrack }: CallState): CallMediaState {
  return { isMuted, isCameraOn: cameraTrack !== null };
}

export function getPeerState({ peersByParticipantId }: CallState, participantId: string): PeerState {
  return peersByParticipantId[participantId] ?? { status: 'connecting', videoTrack: null };
}
