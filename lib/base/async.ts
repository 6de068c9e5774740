/** Lets the screen draw and answer taps between two slices of a long job. */
export const breathe = (): Promise<void> => new Promise((resolve) => setTimeout(resolve, 0));

export type Lane = <T>(job: () => Promise<T>) => Promise<T>;

/** Runs jobs one at a time, in the order given. A failed job holds up nothing behind it. */
export function createLane(): Lane {
  let last: Promise<unknown> = Promise.resolve();
  return (job) => {
    const result = last.then(job);
    last = result.catch(() => undefined);
    return result;
  };
}

/** Starts the work on the first call and shares its result. After a failure the next call starts it again. */
export function memoised<T>(work: () => Promise<T>): () => Promise<T> {
  let result: Promise<T> | undefined;
  return () =>
    (result ??= work().catch((error: unknown) => {
      result = undefined;
      throw error;
    }));
}
