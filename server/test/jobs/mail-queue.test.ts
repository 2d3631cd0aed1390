import { expect, vi } from 'vitest';

import { buildInvitationMail } from '../../src/mail/mail-builders.ts';
import { runQueuedJobs } from '../support/jobs.ts';
import { it } from '../support/property-test.ts';
import { createRecord, prepareCreateEntry } from '../support/record-factories.ts';
import { createSyncClient } from '../support/sync-client.ts';
import { createUser } from '../support/test-user.ts';

async function deliverMails(context, recipient) {
  await runQueuedJobs(context);
  return context.sentMails.filter((mail) => mail.to === recipient);
}

it("sends an invitation in the locale of the invitee's account", async ({ context, owner }) => {
  const { email } = await createUser(context, { locale: 'de' });

  await createRecord(owner, 'membership', { email, role: 'trade' });

  expect(await deliverMails(context, email)).toEqual([
    buildInvitationMail({
      to: email,
      locale: 'de',
      inviterName: 'Test User',
      propertyName: 'Block A',
      role: 'trade',
    }),
  ]);
});

it('sends one invitation for a repeated entry', async ({ context, owner }) => {
  const entry = await prepareCreateEntry(owner, 'membership');

  await owner.pushEntry(entry);
  await owner.pushEntry(entry);

  expect(await deliverMails(context, entry.payload.email)).toHaveLength(1);
});

it('sends no invitation to the creator of a property', async ({ context, owner }) => {
  expect(await deliverMails(context, owner.user.email)).toEqual([]);
});

it('retries an invitation after an SMTP failure', async ({ context, owner }) => {
  const { email } = await createRecord(owner, 'membership');
  vi.spyOn(context.mailer, 'sendMail').mockRejectedValueOnce(new Error('ECONNREFUSED'));
  expect(await deliverMails(context, email)).toEqual([]);

  await expect.poll(() => deliverMails(context, email)).toHaveLength(1);
});

it('mails the support accounts once for a support ticket and not for a work ticket', async ({
  context,
  owner,
}) => {
  const customer = createSyncClient(context, owner.user, owner.user.id);
  const ticket = await createRecord(customer, 'ticket', { title: 'Import fails' });
  await customer.updateRecord('ticket', ticket, { state: 'closed' });
  await createRecord(owner, 'ticket');

  expect(await deliverMails(context, 'support@emberproof.test')).toMatchObject([
    { subject: expect.stringContaining('Import fails') },
  ]);
});
