import path from 'node:path';

import { startHttpProcess, type HttpProcess } from './http-process';

const MAILDEV_PATH = path.resolve(__dirname, '../../node_modules/.bin/maildev');

export type MailInboxOptions = { smtpPort: number; inboxPort: number };

export function startMailInbox({ smtpPort, inboxPort }: MailInboxOptions): Promise<HttpProcess> {
  return startHttpProcess({
    nodeArguments: [
      MAILDEV_PATH,
      '--silent',
      '--ip=127.0.0.1',
      `--smtp=${smtpPort}`,
      '--web-ip=127.0.0.1',
      `--web=${inboxPort}`,
    ],
    healthUrl: `http://127.0.0.1:${inboxPort}/api/healthz`,
    stdout: 'ignore',
  });
}
