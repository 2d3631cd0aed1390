import { getPageElement } from './page-elements';

const LOCK_NAME = 'emberproof-database';

/** Only one tab per browser profile can open SQLite. A second tab shows a message until the first closes. */
export async function acquireDatabaseLock(): Promise<void> {
  const message = getPageElement('second-tab-message');
  const { held: heldLocks = [] } = await navigator.locks.query();
  message.hidden = !heldLocks.some((lock) => lock.name === LOCK_NAME);

  await new Promise<void>((resolve) => {
    void navigator.locks.request(LOCK_NAME, () => {
      resolve();
      // The lock is held while this promise is pending, which is until the tab closes.
      return new Promise(() => {});
    });
  });
  message.hidden = true;
}
