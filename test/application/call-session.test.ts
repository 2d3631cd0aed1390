import { randomUUID } from 'node:crypto';

import { createSocketClient } from '@/src/api/socket-client';
import { CallSession } from '@/src/application/calls/call-session';
import { createPresenceStore } from '@/src/stores/presence-store';

import { FakeCallService } from '../support/fake-call-service';
import { FakeSocket } from '../support/fake-socket';
import { TEST_PROPERTY_ID, TEST_USER } from '../support/record-factories';

const OWN_ID = randomUUID();
const PEER_ID = randomUUID();
const OFFER = { type: 'offer', sdp: 'remote-sdp' };

function buildParticipant(id) {
  return { id, userId: TEST_USER.id, joinedAt: TEST_USER.createdAt, isMuted: false, isCameraOn: false };
}

function flushPromises() {
  return jest.advanceTimersByTimeAsync(0);
}

async function startCall({
  participantIds = [OWN_ID],
  deniedKinds = [],
  joinResponse = buildParticipant(OWN_ID),
} = {}) {
  const fakeSocket = new FakeSocket();
  fakeSocket.handleEvent('call:join', () => joinResponse);
  fakeSocket.handleEvent('call:ice-servers', () => ({ iceServers: [] }));
  fakeSocket.connect();
  const service = Object.assign(new FakeCallService(), { deniedKinds });
  const presenceStore = createPresenceStore();
  const onEnded = jest.fn();
  const session = new CallSession({
    service,
    socket: createSocketClient(fakeSocket),
    presenceStore,
    propertyId: TEST_PROPERTY_ID,
    onEnded,
  });

  const listPayloads = (name) =>
    fakeSocket.emittedEvents.filter(({ event }) => event === name).map(({ payload }) => payload);

  async function setParticipants(ids) {
    presenceStore.setState({
      callParticipantsByPropertyId: { [TEST_PROPERTY_ID]: ids.map(buildParticipant) },
    });
    await flushPromises();
  }

  async function receiveSignal(signal, attemptNumber = 1) {
    fakeSocket.replayEvent('call:signal', { senderId: PEER_ID, attemptNumber, signal });
    await flushPromises();
  }

  async function changeMedia(settings) {
    session.changeMedia(settings);
    await flushPromises();
  }

  await session.start();
  await setParticipants(participantIds);
  return { session, service, fakeSocket, onEnded, listPayloads, setParticipants, receiveSignal, changeMedia };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('joining', () => {
  it('starts with audio on the speaker and the camera off', async () => {
    const { service } = await startCall();

    expect(service).toMatchObject({ isSpeakerOn: true, openTracks: [{ kind: 'audio' }] });
  });

  it('joins muted when the microphone is denied', async () => {
    const { session, listPayloads } = await startCall({ deniedKinds: ['audio'] });

    expect(listPayloads('call:join')).toMatchObject([{ isMuted: true }]);
    expect(session.store.getState()).toMatchObject({ status: 'joined', deniedDevice: 'microphone' });
  });

  it('releases the microphone when the call is full', async () => {
    const { service, onEnded } = await startCall({ joinResponse: { code: 'call_full', message: '' } });

    expect(onEnded).toHaveBeenCalledWith('call_full');
    expect(service).toMatchObject({ isAudioSessionActive: false, openTracks: [] });
  });
});

describe('negotiation', () => {
  it('sends an offer to an earlier participant', async () => {
    const { listPayloads } = await startCall({ participantIds: [PEER_ID, OWN_ID] });

    expect(listPayloads('call:signal')).toMatchObject([{ recipientId: PEER_ID, signal: { type: 'offer' } }]);
  });

  it('sends no offer to a later participant', async () => {
    const { listPayloads } = await startCall({ participantIds: [OWN_ID, PEER_ID] });

    expect(listPayloads('call:signal')).toEqual([]);
  });

  it('answers an offer that arrives before the status that lists its sender', async () => {
    const { listPayloads, receiveSignal, setParticipants } = await startCall();

    await receiveSignal(OFFER);
    await setParticipants([OWN_ID, PEER_ID]);

    expect(listPayloads('call:signal')).toMatchObject([{ signal: { type: 'answer' } }]);
  });

  it('buffers a candidate until the remote description is set', async () => {
    const { service, receiveSignal } = await startCall({ participantIds: [OWN_ID, PEER_ID] });

    await receiveSignal({ type: 'candidate', candidate: 'host', sdpMid: '0', sdpMLineIndex: 0 });
    await receiveSignal(OFFER);

    expect(service.connections).toMatchObject([{ candidates: ['host'] }]);
  });

  it('closes the connection to a participant who leaves', async () => {
    const { service, setParticipants } = await startCall({ participantIds: [PEER_ID, OWN_ID] });

    await setParticipants([OWN_ID]);

    expect(service.connections).toMatchObject([{ connectionState: 'closed' }]);
  });

  it('replaces a failed connection with a new offer', async () => {
    const { service, listPayloads } = await startCall({ participantIds: [PEER_ID, OWN_ID] });
    service.connections[0].changeState('connected');

    service.connections[0].changeState('failed');
    await jest.advanceTimersByTimeAsync(12_000);

    expect(listPayloads('call:signal')).toMatchObject([{ attemptNumber: 1 }, { attemptNumber: 2 }]);
    expect(service.connections).toMatchObject([{ connectionState: 'closed' }, { connectionState: 'new' }]);
  });

  it('ignores the answer to an earlier attempt', async () => {
    const { service, receiveSignal } = await startCall({ participantIds: [PEER_ID, OWN_ID] });
    await jest.advanceTimersByTimeAsync(12_000);

    await receiveSignal({ type: 'answer', sdp: 'outdated' }, 1);

    expect(service.connections[1].remoteDescription).toBeNull();
  });
});

describe('local media', () => {
  it('disables the microphone track and tells the others when muted', async () => {
    const { service, changeMedia, listPayloads } = await startCall();

    await changeMedia({ isMuted: true });

    expect(service.openTracks).toMatchObject([{ enabled: false }]);
    expect(listPayloads('call:update').at(-1)).toEqual({ isMuted: true, isCameraOn: false });
  });

  it('sends the back camera after switching', async () => {
    const { service, changeMedia } = await startCall({ participantIds: [PEER_ID, OWN_ID] });
    await changeMedia({ isCameraOn: true });

    await changeMedia({ cameraFacing: 'environment' });

    expect(service.openTracks).toMatchObject([{ kind: 'audio' }, { facingMode: 'environment' }]);
    expect(service.connections[0].transceivers[1].sender.track).toBe(service.openTracks[1]);
  });

  it('leaves the camera off when it is denied', async () => {
    const { session, changeMedia } = await startCall({ deniedKinds: ['video'] });

    await changeMedia({ isCameraOn: true });

    expect(session.store.getState()).toMatchObject({ isCameraOn: false, deniedDevice: 'camera' });
  });

  it('releases a camera that opens after the user has left', async () => {
    const { session, service } = await startCall();
    const openTrack = service.openTrack.bind(service);
    service.openTrack = (constraints) => {
      session.end();
      return openTrack(constraints);
    };

    session.changeMedia({ isCameraOn: true });
    await flushPromises();

    expect(service.openTracks).toEqual([]);
  });
});

describe('interruptions', () => {
  it('joins again after the socket reconnects', async () => {
    const { session, fakeSocket, listPayloads } = await startCall();

    fakeSocket.disconnect();
    fakeSocket.connect();
    await jest.advanceTimersByTimeAsync(60_000);

    expect(listPayloads('call:join')).toHaveLength(2);
    expect(session.store.getState().status).toBe('joined');
  });

  it('ends after 60 s without a socket', async () => {
    const { fakeSocket, onEnded } = await startCall();

    fakeSocket.disconnect();
    await jest.advanceTimersByTimeAsync(60_000);

    expect(onEnded).toHaveBeenCalledWith('unreachable');
  });

  it('ends when the membership ends', async () => {
    const { fakeSocket, service, onEnded } = await startCall({ participantIds: [PEER_ID, OWN_ID] });

    fakeSocket.replayEvent('call:removed', { propertyId: TEST_PROPERTY_ID });

    expect(onEnded).toHaveBeenCalledWith('not_a_member');
    expect(service.connections).toMatchObject([{ connectionState: 'closed' }]);
  });
});
