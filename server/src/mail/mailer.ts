import nodemailer from 'nodemailer';

import type { Config } from '../config.ts';
import { ApiError } from '../errors.ts';

/** Applies to each phase of a delivery. The defaults of nodemailer reach 10 minutes. */
const SMTP_TIMEOUT_MS = 8000;

export type Mail = { to: string; subject: string; text: string };

export type Mailer = { sendMail(mail: Mail): Promise<void> };

export function createSmtpMailer({ SMTP_URL, MAIL_FROM }: Config): Mailer {
  const transport = nodemailer.createTransport(
    {
      url: SMTP_URL,
      dnsTimeout: SMTP_TIMEOUT_MS,
      connectionTimeout: SMTP_TIMEOUT_MS,
      greetingTimeout: SMTP_TIMEOUT_MS,
      socketTimeout: SMTP_TIMEOUT_MS,
    },
    { from: MAIL_FROM },
  );
  return {
    async sendMail(mail) {
      try {
        await transport.sendMail(mail);
      } catch (error) {
        throw new ApiError('mail_unavailable', 'The server at SMTP_URL did not accept the message', {
          cause: error,
        });
      }
    },
  };
}
