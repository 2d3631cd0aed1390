import { type AppErrorCode, getErrorCode, logUnexpectedError } from '@/src/api/errors';
import type { JoinCallRequest } from '@/src/api/generated/types.gen';
import {
  zCallParticipant,
  zCallRemovedEvent,
  zCallSignalEvent,
  zEmptyCallPayload,
} from '@/src/api/generated/zod.gen';
import type { CallService } from '@/src/services/call-service';
import { type CallState, createCallStore, getMediaState } from '@/src/stores/call-store';
import { createCoalescedTask } from '@/src/sync/coalesced-task';
import type { SyncContext } from '@/src/sync/sync-context';

import { LocalMedia, type MediaSettings } from './local-media';
import { PeerMesh } from './peer-mesh';

/** Ending the call keeps a forgotten microphone from going live again much later. */
const RECONNECT_TIMEOUT_MS = 60_000;
const REJOIN_DELAY_MS = 2000;
const FINAL_ERROR_CODES: AppErrorCode[] = ['call_full', 'not_a_member'];

type CallOptions = Pick<SyncContext, 'socket' | 'presenceStore'> & {
  service: CallService;
  propertyId: string;
  /** `errorCode` is null when the user has left. */
  onEnded(errorCode: AppErrorCode | null): void;
};

/** This device's participation in a property's call, from joining to leaving. */
export class CallSession {
  readonly propertyId: string;
  readonly startedAtMs = Date.now();
  readonly store = createCallStore();
  private readonly options: CallOptions;
  private readonly localMedia: LocalMedia;
  private readonly mesh: PeerMesh;
  private readonly joinTask = createCoalescedTask(() => this.joinRoom());
  private unsubscribeFunctions: (() => void)[] = [];
  private reconnectTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(options: CallOptions) {
    const { service, socket, propertyId } = options;
    this.options = options;
    this.propertyId = propertyId;
    this.localMedia = new LocalMedia(service, this.store);
    this.mesh = new PeerMesh({ service, socket, store: this.store });
  }

  /** Without a microphone, the user joins muted. */
  async start(): Promise<void> {
    const { service, socket, presenceStore } = this.options;
    this.unsubscribeFunctions = [
      this.store.subscribe((state, previousState) => this.handleMediaChange(state, previousState)),
      presenceStore.subscribe(() => this.updatePeers()),
      socket.subscribeToConnection((isConnected) => this.handleConnectionChange(isConnected)),
      socket.subscribeToEvent('call:signal', zCallSignalEvent, (event) => this.mesh.handleSignal(event)),
      socket.subscribeToEvent('call:removed', zCallRemovedEvent, () => this.end('not_a_member')),
    ];
    await service.startAudioSession();
    await this.localMedia.applySettings({ isMuted: false });
    await this.joinTask.requestRun();
  }

  end(errorCode: AppErrorCode | null = null): void {
    const { service, socket, onEnded } = this.options;
    if (this.store.getState().status === 'ended') {
      return;
    }
    this.unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    clearTimeout(this.reconnectTimer);
    this.store.setState({ status: 'ended', participantId: null });
    this.mesh.closePeers();
    void this.localMedia.applySettings({ isMuted: true, isCameraOn: false });
    service.stopAudioSession();
    socket.emitEvent('call:leave', {}, zEmptyCallPayload).catch(logUnexpectedError);
    onEnded(errorCode);
  }

  changeMedia(settings: Partial<MediaSettings>): void {
    void this.localMedia.applySettings(settings);
  }

  setSpeakerOn(isSpeakerOn: boolean): void {
    this.options.service.setSpeakerOn(isSpeakerOn);
    this.store.setState({ isSpeakerOn });
  }

  setMinimized(isMinimized: boolean): void {
    this.store.setState({ isMinimized });
  }

  private async joinRoom(): Promise<void> {
    const state = this.store.getState();
    if (state.status === 'joined' || state.status === 'ended') {
      return;
    }
    try {
      const request: JoinCallRequest = { propertyId: this.propertyId, ...getMediaState(state) };
      const participant = await this.options.socket.emitEvent('call:join', request, zCallParticipant);
      this.handleJoined(participant.id);
    } catch (error) {
      const errorCode = getErrorCode(error);
      if (state.status === 'joining' || FINAL_ERROR_CODES.includes(errorCode)) {
        this.end(errorCode);
      } else {
        setTimeout(() => this.joinTask.requestRun(), REJOIN_DELAY_MS);
      }
    }
  }

  private handleJoined(participantId: string): void {
    if (this.store.getState().status !== 'ended') {
      clearTimeout(this.reconnectTimer);
      this.store.setState({ status: 'joined', participantId });
      this.updatePeers();
      // The user may have muted or started the camera while the request was in flight.
      this.sendMediaState();
    }
  }

  /** The server removes a disconnected socket from the call, so the device joins again as a new participant. */
  private handleConnectionChange(isConnected: boolean): void {
    const { status } = this.store.getState();
    if (isConnected && status === 'reconnecting') {
      void this.joinTask.requestRun();
    } else if (!isConnected && status === 'joined') {
      this.store.setState({ status: 'reconnecting', participantId: null });
      this.mesh.closePeers();
      this.reconnectTimer = setTimeout(() => this.end('unreachable'), RECONNECT_TIMEOUT_MS);
    }
  }

  private handleMediaChange(state: CallState, previousState: CallState): void {
    const hasNewTrack =
      state.microphoneTrack !== previousState.microphoneTrack ||
      state.cameraTrack !== previousState.cameraTrack;
    if (hasNewTrack) {
      this.mesh.sendLocalTracks();
    }
    if (state.status === 'joined' && (hasNewTrack || state.isMuted !== previousState.isMuted)) {
      this.sendMediaState();
    }
  }

  private sendMediaState(): void {
    this.options.socket
      .emitEvent('call:update', getMediaState(this.store.getState()), zEmptyCallPayload)
      .catch(logUnexpectedError);
  }

  private updatePeers(): void {
    const { participantId } = this.store.getState();
    const participants = this.options.presenceStore.getState().callParticipantsByPropertyId[this.propertyId];
    if (participantId !== null && participants) {
      this.mesh.updatePeers(
        participants.map(({ id }) => id),
        participantId,
      );
    }
  }
}
