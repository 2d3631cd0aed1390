import { fetchMails } from '../inbox-client';
import { TEST_LOGINS } from '../test-logins';
import { getPageElement } from './page-elements';

const POLL_INTERVAL_MS = 500;

async function describeLatestCode(inboxUrl: string): Promise<string> {
  try {
    const mail = (await fetchMails(inboxUrl)).findLast(({ signInCode }) => signInCode);
    return mail ? `Code ${mail.signInCode} for ${mail.recipient}` : 'No code has arrived yet';
  } catch {
    return `The inbox at ${inboxUrl} is unreachable`;
  }
}

async function updateLatestCode(inboxUrl: string): Promise<void> {
  const isCodeRequired = document.querySelector('[data-testid="code-input"]') !== null;
  const text = isCodeRequired ? await describeLatestCode(inboxUrl) : '';
  const element = getPageElement('latest-code');
  // Assigning the same text would clear a selection that the developer is about to copy.
  if (element.textContent !== text) {
    element.textContent = text;
  }
}

/** Lists the test logins, and shows the inbox's latest code while the app asks for one. */
export function showSignInHelp(inboxUrl: string): void {
  getPageElement('test-login-list').textContent = Object.values(TEST_LOGINS)
    .map(({ email }) => email)
    .join('\n');
  getPageElement('test-logins').hidden = false;
  setInterval(() => void updateLatestCode(inboxUrl), POLL_INTERVAL_MS);
}
