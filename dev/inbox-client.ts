import { z } from 'zod';

const SIGN_IN_CODE_PATTERN = /\b\d{6}\b/;

const mailListSchema = z.array(
  z.object({
    id: z.string(),
    to: z.tuple([z.object({ address: z.string() })], z.unknown()),
    subject: z.string(),
    text: z.string().default(''),
  }),
);

export type InboxMail = { id: string; recipient: string; subject: string; text: string; signInCode?: string };

/** Returns the mails in the MailDev inbox at `inboxUrl`, oldest first. */
export async function fetchMails(inboxUrl: string): Promise<InboxMail[]> {
  const response = await fetch(`${inboxUrl}/api/email`);
  return mailListSchema.parse(await response.json()).map(({ id, to, subject, text }) => ({
    id,
    recipient: to[0].address,
    subject,
    text,
    signInCode: SIGN_IN_CODE_PATTERN.exec(text)?.[0],
  }));
}

export async function fetchLatestSignInCode(inboxUrl: string, email: string): Promise<string> {
  const mails = await fetchMails(inboxUrl);
  const signInCode = mails.findLast((mail) => mail.recipient === email && mail.signInCode)?.signInCode;
  if (!signInCode) {
    throw new Error(`The inbox at ${inboxUrl} has no sign-in code for ${email}`);
  }
  return signInCode;
}
