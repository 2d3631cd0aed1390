import type { BackendUrls } from './backend/backend';
import { fetchMails } from './inbox-client';
import { TEST_LOGINS } from './test-logins';

const INBOX_POLL_INTERVAL_MS = 1000;

export function printStartupSummary({ apiUrl, inboxUrl }: BackendUrls, appUrl: string): void {
  const loginLines = Object.values(TEST_LOGINS).map(
    ({ email, displayName }) => `  ${email.padEnd(26)}${displayName}`,
  );
  console.log(`
Emberproof
  App in a browser          ${appUrl}
  Server                    ${apiUrl}
  Mail inbox                ${inboxUrl}

Test logins (sign-in codes appear in this terminal)
${loginLines.join('\n')}
`);
}

/** Prints each mail that arrives from now on. Returns a function that stops printing. */
export async function printIncomingMails(inboxUrl: string): Promise<() => void> {
  const knownMailIds = new Set((await fetchMails(inboxUrl)).map((mail) => mail.id));

  async function printNewMails(): Promise<void> {
    const newMails = (await fetchMails(inboxUrl)).filter((mail) => !knownMailIds.has(mail.id));
    for (const { id, recipient, subject, signInCode } of newMails) {
      knownMailIds.add(id);
      console.log(
        signInCode ? `Sign-in code for ${recipient}: ${signInCode}` : `Mail for ${recipient}: ${subject}`,
      );
    }
  }

  const timer = setInterval(() => {
    printNewMails().catch((error: unknown) =>
      console.error(`Reading the inbox at ${inboxUrl} failed: ${String(error)}`),
    );
  }, INBOX_POLL_INTERVAL_MS);
  return () => clearInterval(timer);
}
