import { createSocketIoConnection } from '@/src/services/native/socket-connection';
import { createRow, listNotSaved, listRows, syncDevices } from '@/test/support/device-actions';
import { getUser, setUpRealServer } from '@/test/support/real-server';
import { waitUntil } from '@/test/support/wait-until';

const { createDevice, createSharedProperty } = setUpRealServer();

/** Keeps the real socket on the services, so that a test can break it. */
function createSocket(apiUrl, getSessionToken) {
  this.realSocket = createSocketIoConnection(apiUrl, getSessionToken);
  return this.realSocket;
}

function waitForOnlineCount(device, propertyId, onlineCount) {
  return waitUntil(() =>
    expect(device.presenceStore.getState().presenceByPropertyId[propertyId]).toMatchObject({ onlineCount }),
  );
}

async function createSharedTicket() {
  const { owner, member, propertyId } = await createSharedProperty('viewer', { createSocket });
  const ticketId = await createRow(owner, propertyId, 'ticket');
  await syncDevices(owner, member);
  await waitForOnlineCount(owner, propertyId, 2);
  return { owner, member, propertyId, ticketId };
}

async function listMessageBodies(device) {
  const messages = (await listRows(device, 'message')).filter((message) => !message.isPending);
  return messages.sort((first, second) => first.messageSeq - second.messageSeq).map(({ body }) => body);
}

it('sends a message by socket, and the other member receives it without asking', async () => {
  const { owner, member, propertyId, ticketId } = await createSharedTicket();

  await createRow(member, propertyId, 'message', { ticketId, body: 'Hello' });

  await waitUntil(async () => expect(await listMessageBodies(owner)).toEqual(['Hello']));
  expect(member.services.network.listRequests('POST /sync/push')).toEqual([]);
});

it('delivers a message written offline to a ticket created offline', async () => {
  const { owner, member, propertyId } = await createSharedTicket();
  owner.services.network.setOnline(false);
  const ticketId = await createRow(owner, propertyId, 'ticket');
  await createRow(owner, propertyId, 'message', { ticketId, body: 'Offline' });

  owner.services.network.setOnline(true);

  await waitUntil(async () => expect(await listMessageBodies(member)).toEqual(['Offline']));
  expect(await listNotSaved(owner)).toEqual([]);
});

it('stores a message once when its acknowledgement is lost', async () => {
  const { owner, member, propertyId, ticketId } = await createSharedTicket();
  const { realSocket } = member.services;
  const emitWithAck = realSocket.emitWithAck.bind(realSocket);
  realSocket.emitWithAck = async (event, payload) => {
    await emitWithAck(event, payload);
    throw new Error('operation has timed out');
  };

  await createRow(member, propertyId, 'message', { ticketId, body: 'Once' });
  await syncDevices(member, owner);

  expect(member.services.network.listRequests('POST /sync/push')).toHaveLength(1);
  expect(await listRows(owner, 'message')).toMatchObject([{ body: 'Once', version: 1 }]);
});

it('stores each message once and in order across three reconnects', async () => {
  const { owner, member, propertyId, ticketId } = await createSharedTicket();
  const { realSocket } = member.services;
  const interruptSend = jest.fn(() => realSocket.disconnect());
  realSocket.onAnyOutgoing((event) => event === 'message:send' && queueMicrotask(interruptSend));

  for (const body of ['First', 'Second', 'Third']) {
    await waitForOnlineCount(member, propertyId, 2);
    await createRow(member, propertyId, 'message', { ticketId, body });
    await syncDevices(member);
  }
  await syncDevices(owner);

  expect(interruptSend).toHaveBeenCalledTimes(3);
  expect(await listMessageBodies(owner)).toEqual(['First', 'Second', 'Third']);
});

it('pulls the messages that were sent while the socket was disconnected', async () => {
  const { owner, member, propertyId, ticketId } = await createSharedTicket();

  member.services.realSocket.io.engine.close();
  await createRow(owner, propertyId, 'message', { ticketId, body: 'Missed' });

  await waitUntil(async () => expect(await listMessageBodies(member)).toEqual(['Missed']));
});

it('syncs a support ticket and its message for a user without a property', async () => {
  const device = await createDevice({ createSocket });
  const scopeId = getUser(device).id;

  const ticketId = await createRow(device, scopeId, 'ticket', { kind: 'support' });
  await createRow(device, scopeId, 'message', { ticketId, body: 'Help' });
  await syncDevices(device);

  expect(await listRows(device, 'ticket')).toMatchObject([{ propertyId: null, version: 1 }]);
  expect(await listMessageBodies(device)).toEqual(['Help']);
});
