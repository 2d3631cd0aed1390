import { logUnexpectedError } from '@/src/api/errors';
import type { CallSignalEvent } from '@/src/api/generated/types.gen';
import type { SocketClient } from '@/src/api/socket-client';
import type { CallService } from '@/src/services/call-service';
import type { CallStore } from '@/src/stores/call-store';

import { Peer } from './peer';

type MeshOptions = { service: CallService; socket: SocketClient; store: CallStore };

/** Keeps one `Peer` for each other participant. */
export class PeerMesh {
  private readonly options: MeshOptions;
  private readonly peersByParticipantId = new Map<string, Peer>();
  /** A signal can arrive before the status that lists its sender. */
  private bufferedSignals: CallSignalEvent[] = [];

  constructor(options: MeshOptions) {
    this.options = options;
  }

  /** `participantIds` are in order of joining. The later participant of each pair sends the offer. */
  updatePeers(participantIds: string[], ownId: string): void {
    const ownIndex = participantIds.indexOf(ownId);
    if (ownIndex === -1) {
      return;
    }
    for (const [participantId, peer] of this.peersByParticipantId) {
      if (!participantIds.includes(participantId)) {
        this.peersByParticipantId.delete(participantId);
        peer.close();
      }
    }
    for (const [index, participantId] of participantIds.entries()) {
      if (index !== ownIndex && !this.peersByParticipantId.has(participantId)) {
        const peer = new Peer({ ...this.options, participantId, isOfferer: index < ownIndex });
        this.peersByParticipantId.set(participantId, peer);
        peer.start();
      }
    }
    this.bufferedSignals.splice(0).forEach((event) => this.handleSignal(event));
  }

  handleSignal(event: CallSignalEvent): void {
    const peer = this.peersByParticipantId.get(event.senderId);
    if (peer) {
      peer.handleSignal(event);
    } else {
      this.bufferedSignals.push(event);
    }
  }

  sendLocalTracks(): void {
    this.peersByParticipantId.forEach((peer) => peer.sendLocalTracks().catch(logUnexpectedError));
  }

  closePeers(): void {
    this.peersByParticipantId.forEach((peer) => peer.close());
    this.peersByParticipantId.clear();
    this.bufferedSignals = [];
  }
}
