import { inArray } from 'drizzle-orm';

import type { PushContext } from './entity-rules.ts';
import type { QueryExecutor } from '../../../database/connection.ts';
import { users } from '../../../database/schema/accounts.ts';
import { enqueueMails } from '../../../jobs/mail-queue.ts';
import { buildInvitationMail, buildSupportTicketMail } from '../../../mail/mail-builders.ts';
import type { Mail } from '../../../mail/mailer.ts';
import type { Locale } from '../../../rules/enums.ts';

type Notification = { to: string; buildMail(locale: Locale): Mail };

function listInvitationNotifications({ state, user }: PushContext): Notification[] {
  const property = state.findRow('property', state.scope.id);
  const inviterName = user.displayName || user.email;
  return state.listChangedRows('membership').flatMap(({ email: to, role, version, acceptedAt }) => {
    if (!property || to === null || version !== 1 || acceptedAt !== null) {
      return [];
    }
    return {
      to,
      buildMail: (locale) =>
        buildInvitationMail({ to, locale, inviterName, propertyName: property.name, role }),
    };
  });
}

function listSupportNotifications({ config, state, user }: PushContext): Notification[] {
  const authorName = user.displayName || user.email;
  return state
    .listChangedRows('ticket')
    .filter((ticket) => ticket.kind === 'support' && ticket.version === 1)
    .flatMap(({ title, description }) =>
      config.SUPPORT_EMAILS.map((to) => ({
        to,
        buildMail: (locale) => buildSupportTicketMail({ to, locale, authorName, title, description }),
      })),
    );
}

/** Enqueues the mails for new invitations and support tickets. A recipient without an account gets the caller's locale. */
export async function enqueueNotifications(transaction: QueryExecutor, context: PushContext): Promise<void> {
  const notifications = [...listInvitationNotifications(context), ...listSupportNotifications(context)];
  if (notifications.length === 0) {
    return;
  }
  const emails = notifications.map((notification) => notification.to);
  const recipients = await transaction.select().from(users).where(inArray(users.email, emails));
  const localesByEmail = new Map(recipients.map((recipient) => [recipient.email, recipient.locale]));
  const mails = notifications.map(({ to, buildMail }) =>
    buildMail(localesByEmail.get(to) ?? context.user.locale),
  );
  await enqueueMails(transaction, mails);
}
