import { randomUUID } from 'node:crypto';

import { act, screen, waitFor } from '@testing-library/react-native';

import { buildOtherMember } from '../support/member-factories';
import { TEST_PROPERTY_ID, TEST_USER } from '../support/record-factories';
import { pressButton, pressButtons, renderPropertyScreen } from '../support/render-app';

const otherMember = buildOtherMember();
const participant = {
  id: randomUUID(),
  userId: otherMember.userId,
  joinedAt: TEST_USER.createdAt,
  isMuted: false,
  isCameraOn: false,
};

async function renderProperty(options) {
  const { services } = await renderPropertyScreen('measures', {
    records: { membership: [otherMember] },
    ...options,
  });
  services.fakeSocket.handleEvent('call:join', () => ({
    ...participant,
    id: randomUUID(),
    userId: TEST_USER.id,
  }));
  await screen.findByText('No measures yet');
  return services;
}

it('says that calls need a connection while offline', async () => {
  await renderProperty({ isOnline: false });

  await pressButtons('More', 'Start call');

  expect(await screen.findByText('Calls need a connection')).toBeOnTheScreen();
});

it('shows that another member is in a call', async () => {
  const { fakeSocket } = await renderProperty();

  await act(async () =>
    fakeSocket.replayEvent('call:status', { propertyId: TEST_PROPERTY_ID, participants: [participant] }),
  );

  expect(await screen.findByText('Beat Frei is waiting in a call.')).toBeOnTheScreen();
});

it('explains a full call', async () => {
  const { fakeSocket } = await renderProperty();
  fakeSocket.handleEvent('call:join', () => ({ code: 'call_full', message: '' }));

  await pressButtons('More', 'Start call');

  expect(await screen.findByText('This call is full. Up to 8 people can take part.')).toBeOnTheScreen();
});

it('explains a denied microphone', async () => {
  const { calls } = await renderProperty();
  calls.deniedKinds = ['audio'];

  await pressButtons('More', 'Start call');

  expect(await screen.findByText(/^The microphone is blocked/)).toBeOnTheScreen();
});

it('switches from the speaker to the earpiece', async () => {
  const { calls } = await renderProperty();

  await pressButtons('More', 'Start call', 'Turn speaker off');

  expect(calls).toMatchObject({ isAudioSessionActive: true, isSpeakerOn: false });
});

it('releases the microphone and the camera when the user leaves a minimized call', async () => {
  const { calls } = await renderProperty();
  await pressButtons('More', 'Start call', 'Turn camera on', 'Minimise');
  await screen.findByTestId('video-view');

  await pressButton('Leave call');

  await waitFor(() => expect(calls.openTracks).toEqual([]));
});
