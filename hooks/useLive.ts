import { NavigationContext } from 'expo-router/react-navigation';
import { useContext, useEffect, useMemo, useReducer, useState } from 'react';
import { services } from '@/lib/boot/services';
import type { Reader } from '@/lib/db/database';
import type { TableName } from '@/lib/db/migrations';
import { useLatest } from './useLatest';

export interface Live<T> {
  /** Undefined until first read, and after a failure. While new arguments are being read it is the last answer. */
  data: T | undefined;
  error: unknown;
  reload(): void;
}

// A covered screen catches up a little later, so that it never delays the one in front.
const COVERED_DELAY_MS = 200;

/** Runs `read(db, ...args)`, and again after each commit to `tables`. Arguments are compared as JSON. */
export function useLive<T, Args extends unknown[]>(
  read: (db: Reader, ...args: Args) => Promise<T>,
  tables: readonly TableName[],
  ...args: Args
): Live<T> {
  const screen = useContext(NavigationContext);
  const [answer, setAnswer] = useState<Omit<Live<T>, 'reload'>>({ data: undefined, error: null });
  const [attempt, reload] = useReducer((count: number) => count + 1, 0);
  const latest = useLatest({ read, tables, args, screen });
  const question = JSON.stringify(args);

  useEffect(() => {
    const { db } = services();
    const { tables, screen } = latest.current;
    let stale = true;
    let reading = false;
    let ended = false;
    let delay: ReturnType<typeof setTimeout> | undefined;

    async function catchUp() {
      if (reading || !stale || ended) return;
      [reading, stale] = [true, false];
      const next = await latest.current.read(db, ...latest.current.args).then(
        (data) => ({ data, error: null }),
        (error: unknown) => ({ data: undefined, error }),
      );
      reading = false;
      if (!ended) setAnswer(next);
      void catchUp();
    }

    const stopWatching = db.onChange((changes) => {
      if (!tables.some((table) => changes.has(table))) return;
      stale = true;
      clearTimeout(delay);
      if (screen?.isFocused() === false) delay = setTimeout(catchUp, COVERED_DELAY_MS);
      else void catchUp();
    });
    const stopAwaitingFocus = screen?.addListener('focus', catchUp);
    void catchUp();

    return () => {
      ended = true;
      clearTimeout(delay);
      stopWatching();
      stopAwaitingFocus?.();
    };
  }, [question, attempt, latest]);

  return useMemo(() => ({ ...answer, reload }), [answer]);
}
