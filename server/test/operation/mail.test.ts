import { createInterface } from 'node:readline';

import { describe, expect, it } from 'vitest';

import {
  buildInvitationMail,
  buildSignInCodeMail,
  buildSupportTicketMail,
} from '../../src/mail/mail-builders.ts';
import { createSmtpMailer } from '../../src/mail/mailer.ts';
import { LOCALES } from '../../src/rules/enums.ts';
import { startTcpListener } from '../support/tcp-listener.ts';

const MAIL = { to: 'anna@emberproof.test', subject: 'Sign-in code', text: '123456' };

function createMailer(port) {
  return createSmtpMailer({
    SMTP_URL: `smtp://127.0.0.1:${port}`,
    MAIL_FROM: 'Emberproof <no-reply@emberproof.test>',
  });
}

/** Sends `mail` to a local SMTP listener, and returns the lines that the listener received. */
async function recordSmtpSession(mail) {
  const lines = [];
  const port = await startTcpListener((socket) => {
    let isReadingData = false;
    socket.write('220 localhost\r\n');
    createInterface({ input: socket, crlfDelay: Infinity }).on('line', (line) => {
      lines.push(line);
      if (!isReadingData || line === '.') {
        isReadingData = line === 'DATA';
        socket.write(isReadingData ? '354 Continue\r\n' : '250 OK\r\n');
      }
    });
  });
  await createMailer(port).sendMail(mail);
  return lines;
}

describe('SMTP mailer', () => {
  it('delivers the envelope, subject and text', async () => {
    expect(await recordSmtpSession(MAIL)).toEqual(
      expect.arrayContaining([
        'MAIL FROM:<no-reply@emberproof.test>',
        'RCPT TO:<anna@emberproof.test>',
        'Subject: Sign-in code',
        '123456',
      ]),
    );
  });

  it('keeps a subject with a line break in one header', async () => {
    const lines = await recordSmtpSession({ ...MAIL, subject: 'Block A\r\nNote: east wing' });

    expect(lines).toContain('Subject: Block A Note: east wing');
  });

  it.each([
    ['closes the connection', (socket) => socket.destroy()],
    ['answers 421', (socket) => socket.end('421 Unavailable\r\n')],
    ['never answers', (socket) => socket.resume()],
  ])('throws mail_unavailable when the server %s', async (_description, handleConnection) => {
    const mailer = createMailer(await startTcpListener(handleConnection));

    await expect(mailer.sendMail(MAIL)).rejects.toMatchObject({ code: 'mail_unavailable' });
  });
});

describe.each(LOCALES)('mail builders in locale %s', (locale) => {
  const recipient = { to: 'anna@emberproof.test', locale };

  it('writes the code and its lifetime', () => {
    const { text } = buildSignInCodeMail({ ...recipient, code: '004217', lifetimeMinutes: 10 });

    expect(text.match(/\d+/g)).toEqual(['004217', '10']);
  });

  it.each(['Müller & Söhne <Nord>', '$t(roles.owner) $&', 'Block {{role}} A'])(
    'keeps propertyName %j unchanged',
    (propertyName) => {
      const { text } = buildInvitationMail({
        ...recipient,
        inviterName: 'Luca',
        propertyName,
        role: 'viewer',
      });

      expect(text).toContain(propertyName);
    },
  );

  it("writes a support ticket's author, title and description", () => {
    const { text } = buildSupportTicketMail({
      ...recipient,
      authorName: 'Luca',
      title: 'Export',
      description: 'No PDF',
    });

    expect(text).toMatch(/^Luca .*Export\n\nNo PDF\n/);
  });
});
