import { View } from 'react-native';

function buildTransceiver(kind) {
  const sender = {
    track: null,
    async replaceTrack(track) {
      sender.track = track;
    },
  };
  return { direction: 'recvonly', sender, receiver: { track: { kind } } };
}

class FakePeerConnection {
  connectionState = 'new';
  localDescription = null;
  remoteDescription = null;
  candidates = [];
  transceivers = [];

  constructor(listeners) {
    this.listeners = listeners;
  }

  addTransceiver(kind) {
    this.transceivers.push(buildTransceiver(kind));
  }

  getTransceivers() {
    return this.transceivers;
  }

  async setLocalDescription() {
    this.localDescription = { sdp: 'local-sdp' };
  }

  async setRemoteDescription(description) {
    this.remoteDescription = description;
    if (description.type === 'offer') {
      this.transceivers = ['audio', 'video'].map(buildTransceiver);
    }
  }

  async addIceCandidate({ candidate }) {
    if (!this.remoteDescription) {
      throw new Error('addIceCandidate requires a remote description');
    }
    this.candidates.push(candidate);
  }

  close() {
    this.connectionState = 'closed';
  }

  changeState(connectionState) {
    this.connectionState = connectionState;
    this.listeners.onStateChange();
  }
}

/** Records its connections and open tracks. Tracks whose kind is in `deniedKinds` cannot be opened. */
export class FakeCallService {
  connections = [];
  openTracks = [];
  deniedKinds = [];
  isAudioSessionActive = false;
  isSpeakerOn = false;

  VideoView = (props) => <View testID="video-view" {...props} />;

  createPeerConnection(_iceServers, listeners) {
    this.connections.push(new FakePeerConnection(listeners));
    return this.connections.at(-1);
  }

  async openTrack({ video }) {
    const kind = video ? 'video' : 'audio';
    if (this.deniedKinds.includes(kind)) {
      throw new Error(`Permission for ${kind} is denied`);
    }
    this.openTracks.push({ kind, enabled: true, facingMode: video?.facingMode });
    return this.openTracks.at(-1);
  }

  closeTrack(track) {
    this.openTracks = this.openTracks.filter((openTrack) => openTrack !== track);
  }

  async startAudioSession() {
    this.isSpeakerOn = true;
    this.isAudioSessionActive = true;
  }

  stopAudioSession() {
    this.isAudioSessionActive = false;
  }

  setSpeakerOn(isSpeakerOn) {
    this.isSpeakerOn = isSpeakerOn;
  }
}
