import { expect, type Page } from '@playwright/test';

/** Records the page's peer connections, so that `expectIncomingAudio` can read their statistics. */
export function recordPeerConnections(page: Page) {
  return page.evaluate(() => {
    window.peerConnections = [];
    window.RTCPeerConnection = class extends window.RTCPeerConnection {
      constructor(configuration) {
        super(configuration);
        window.peerConnections.push(this);
      }
    };
  });
}

/** Returns one byte count per connected peer. */
function listReceivedAudioBytes(page: Page) {
  return page.evaluate(() =>
    Promise.all(
      window.peerConnections
        .filter((connection) => connection.connectionState === 'connected')
        .map(async (connection) => {
          const reports = [...(await connection.getStats()).values()];
          return (
            reports.find(({ type, kind }) => type === 'inbound-rtp' && kind === 'audio')?.bytesReceived ?? 0
          );
        }),
    ),
  );
}

/** Waits until the page has `peerCount` connections, and the received audio bytes of each have risen. */
export async function expectIncomingAudio(page: Page, peerCount = 1) {
  await expect.poll(() => listReceivedAudioBytes(page)).toHaveLength(peerCount);
  const initialCounts = await listReceivedAudioBytes(page);
  const listRisenCounts = async () =>
    (await listReceivedAudioBytes(page)).filter((byteCount, index) => byteCount > initialCounts[index]);
  await expect.poll(listRisenCounts).toHaveLength(peerCount);
}
