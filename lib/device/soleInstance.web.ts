// A reloaded page finds the lock still held by its former self for a moment.
const PATIENCE_MS = 700;

/** Only one tab can open the database. A second one calls `onWait`, and carries on once the first has closed. */
export function becomeSoleInstance(onWait: () => void): Promise<void> {
  const waiting = setTimeout(onWait, PATIENCE_MS);
  return new Promise((resolve) => {
    void navigator.locks.request('dishmanac', () => {
      clearTimeout(waiting);
      resolve();
      return new Promise(() => undefined);
    });
  });
}
