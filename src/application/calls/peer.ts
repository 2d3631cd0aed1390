import { Mutex } from 'async-mutex';

import { logUnexpectedError } from '@/src/api/errors';
import type { CallSignal, CallSignalEvent, CallSignalRequest } from '@/src/api/generated/types.gen';
import { zEmptyCallPayload, zIceServersResponse } from '@/src/api/generated/zod.gen';
import type { SocketClient } from '@/src/api/socket-client';
import type { CallService, IceCandidate, PeerConnection } from '@/src/services/call-service';
import { type CallStore, getPeerState, type PeerState } from '@/src/stores/call-store';

const CONNECTION_TIMEOUT_MS = 12_000;

type PeerOptions = {
  service: CallService;
  socket: SocketClient;
  store: CallStore;
  participantId: string;
  /** Exactly one peer of each pair sends offers, so offers never collide. */
  isOfferer: boolean;
};

/**
 * The connection to one other participant. It negotiates audio and video once, and afterwards only replaces
 * tracks. When it is not connected in time, the offerer starts a new attempt with a new connection.
 */
export class Peer {
  private readonly options: PeerOptions;
  private readonly mutex = new Mutex();
  private connection: PeerConnection | null = null;
  private attemptNumber = 0;
  private bufferedCandidates: IceCandidate[] = [];
  private retryTimer: ReturnType<typeof setInterval> | undefined;
  private isClosed = false;

  constructor(options: PeerOptions) {
    this.options = options;
  }

  start(): void {
    this.startRetryTimer();
    this.sendOffer();
  }

  close(): void {
    this.isClosed = true;
    clearInterval(this.retryTimer);
    this.closeConnection();
  }

  handleSignal({ attemptNumber, signal }: CallSignalEvent): void {
    this.enqueueOperation(async () => {
      if (attemptNumber > this.attemptNumber) {
        await this.openConnection(attemptNumber);
      }
      if (this.connection && attemptNumber === this.attemptNumber) {
        await this.applySignal(this.connection, signal);
      }
    });
  }

  async sendLocalTracks(): Promise<void> {
    const { microphoneTrack, cameraTrack } = this.options.store.getState();
    const transceivers = this.connection?.getTransceivers() ?? [];
    await Promise.all(
      transceivers.map(({ sender, receiver }) =>
        sender.replaceTrack(receiver.track?.kind === 'audio' ? microphoneTrack : cameraTrack),
      ),
    );
  }

  /** A failed operation needs no handling, because the retry timer repeats the attempt. */
  private enqueueOperation(operation: () => Promise<void>): void {
    this.mutex.runExclusive(operation).catch((error: unknown) => {
      if (!this.isClosed) {
        logUnexpectedError(error);
      }
    });
  }

  private sendOffer(): void {
    if (!this.options.isOfferer) {
      return;
    }
    this.enqueueOperation(async () => {
      await this.openConnection(this.attemptNumber + 1);
      if (this.connection) {
        this.connection.addTransceiver('audio', { direction: 'sendrecv' });
        this.connection.addTransceiver('video', { direction: 'sendrecv' });
        await this.sendDescription(this.connection, 'offer');
      }
    });
  }

  private async applySignal(connection: PeerConnection, signal: CallSignal): Promise<void> {
    if (signal.type === 'candidate') {
      this.bufferedCandidates.push(signal);
    } else {
      await connection.setRemoteDescription(signal);
    }
    if (signal.type === 'offer') {
      for (const transceiver of connection.getTransceivers()) {
        transceiver.direction = 'sendrecv';
      }
      await this.sendDescription(connection, 'answer');
    }
    if (connection.remoteDescription) {
      await Promise.all(
        this.bufferedCandidates.splice(0).map((candidate) => connection.addIceCandidate(candidate)),
      );
    }
  }

  private async sendDescription(connection: PeerConnection, type: 'offer' | 'answer'): Promise<void> {
    await this.sendLocalTracks();
    await connection.setLocalDescription();
    this.sendSignal({ type, sdp: connection.localDescription?.sdp ?? '' });
  }

  private sendSignal(signal: CallSignal): void {
    const { socket, participantId } = this.options;
    const request: CallSignalRequest = {
      recipientId: participantId,
      attemptNumber: this.attemptNumber,
      signal,
    };
    socket.emitEvent('call:signal', request, zEmptyCallPayload).catch(logUnexpectedError);
  }

  private async openConnection(attemptNumber: number): Promise<void> {
    const { service, socket } = this.options;
    const { iceServers } = await socket.emitEvent('call:ice-servers', {}, zIceServersResponse);
    if (this.isClosed) {
      return;
    }
    this.closeConnection();
    this.attemptNumber = attemptNumber;
    this.connection = service.createPeerConnection(iceServers, {
      onIceCandidate: ({ candidate, sdpMid = null, sdpMLineIndex = null }) =>
        this.sendSignal({ type: 'candidate', candidate, sdpMid, sdpMLineIndex }),
      onTrack: (track) => this.updateState(track.kind === 'video' ? { videoTrack: track } : {}),
      onStateChange: () => this.handleStateChange(),
    });
  }

  private closeConnection(): void {
    const { connection } = this;
    this.connection = null;
    this.bufferedCandidates = [];
    this.updateState({ videoTrack: null });
    connection?.close();
  }

  private handleStateChange(): void {
    const state = this.connection?.connectionState;
    if (state === 'connected') {
      clearInterval(this.retryTimer);
      this.updateState({ status: 'connected' });
    } else if (this.getState().status === 'connected' && !this.isClosed) {
      this.updateState({ status: 'connecting' });
      this.startRetryTimer();
    }
  }

  private startRetryTimer(): void {
    this.retryTimer = setInterval(() => {
      this.updateState({ status: 'failed' });
      this.sendOffer();
    }, CONNECTION_TIMEOUT_MS);
  }

  private getState(): PeerState {
    return getPeerState(this.options.store.getState(), this.options.participantId);
  }

  private updateState(changes: Partial<PeerState>): void {
    const { store, participantId } = this.options;
    store.setState(({ peersByParticipantId }) => ({
      peersByParticipantId: { ...peersByParticipantId, [participantId]: { ...this.getState(), ...changes } },
    }));
  }
}
