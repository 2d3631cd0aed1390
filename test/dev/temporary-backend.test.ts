import { startTemporaryBackend } from '@/dev/backend/temporary-backend';

let backend;

beforeAll(async () => {
  backend = await startTemporaryBackend();
});

afterAll(() => backend.close());

it('serves the same address after a kill and a restart', async () => {
  await backend.stopServer('SIGKILL');
  await expect(fetch(`${backend.apiUrl}/health`)).rejects.toThrow('fetch failed');

  await backend.restartServer();

  expect((await fetch(`${backend.apiUrl}/health`)).status).toBe(200);
});
