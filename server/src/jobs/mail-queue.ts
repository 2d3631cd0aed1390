import { sql } from 'drizzle-orm';
import { z } from 'zod';

import type { QueryExecutor } from '../database/connection.ts';
import type { Mail } from '../mail/mailer.ts';

export const SEND_MAIL_TASK = 'send_mail';

export const mailPayloadSchema = z.object({ to: z.string(), subject: z.string(), text: z.string() });

/** The jobs commit with `transaction`. The worker retries each with backoff until the SMTP server accepts it. */
export async function enqueueMails(transaction: QueryExecutor, mails: Mail[]): Promise<void> {
  await transaction.execute(sql`
    select graphile_worker.add_job(${SEND_MAIL_TASK}, mail, job_key => concat(mail->>'to', ' ', gen_random_uuid()))
    from json_array_elements(${JSON.stringify(mails)}) as mail`);
}

/** Deletes the undelivered mails to `email`. The public jobs view has no payload, so the key names the recipient. */
export async function deleteQueuedMails(executor: QueryExecutor, email: string): Promise<void> {
  await executor.execute(sql`
    select graphile_worker.remove_job(key) from graphile_worker.jobs where split_part(key, ' ', 1) = ${email}`);
}
