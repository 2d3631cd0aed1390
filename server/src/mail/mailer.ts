import nodemailer from 'nodemailer';

import type { Config } from '../config.ts';
import { ApiError } from '../errors.ts';

export type Mail = { to: string; subject: string; text: string };

export type Mailer = { sendMail(mail: Mail): Promise<void> };

export function createSmtpMailer({ SMTP_URL, MAIL_FROM }: Config): Mailer {
  const transport = nodemailer.createTransport(SMTP_URL, { from: MAIL_FROM });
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
