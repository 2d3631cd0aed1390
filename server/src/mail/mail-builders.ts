import type { Mail } from './mailer.ts';
import { getTranslator } from '../i18n/translator.ts';
import type { Locale, Role } from '../rules/enums.ts';

type Recipient = { to: string; locale: Locale };

type SignInCodeDetails = Recipient & { code: string; lifetimeMinutes: number };
type InvitationDetails = Recipient & { inviterName: string; propertyName: string; role: Role };
type SupportTicketDetails = Recipient & { authorName: string; title: string; description: string };

function joinParagraphs(paragraphs: string[]): string {
  return `${paragraphs.filter((paragraph) => paragraph !== '').join('\n\n')}\n`;
}

export function buildSignInCodeMail({ to, locale, code, lifetimeMinutes }: SignInCodeDetails): Mail {
  const t = getTranslator(locale, 'mail');
  return {
    to,
    subject: t('signInCode.subject', { code }),
    text: joinParagraphs([
      t('signInCode.code', { code }),
      t('signInCode.validity', { minutes: lifetimeMinutes }),
      t('signInCode.unexpected'),
    ]),
  };
}

export function buildInvitationMail({
  to,
  locale,
  inviterName,
  propertyName,
  role,
}: InvitationDetails): Mail {
  const t = getTranslator(locale, 'mail');
  return {
    to,
    subject: t('invitation.subject', { propertyName }),
    text: joinParagraphs([
      t('invitation.summary', { inviterName, propertyName, role: t(`roles.${role}`) }),
      t('invitation.instructions', { email: to }),
    ]),
  };
}

export function buildSupportTicketMail({
  to,
  locale,
  authorName,
  title,
  description,
}: SupportTicketDetails): Mail {
  const t = getTranslator(locale, 'mail');
  return {
    to,
    subject: t('supportTicket.subject', { title }),
    text: joinParagraphs([
      t('supportTicket.summary', { authorName, title }),
      description,
      t('supportTicket.instructions'),
    ]),
  };
}
