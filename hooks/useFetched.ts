import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { services } from '@/lib/boot/services';
import type { Services } from '@/lib/services';
import { useAccountStore } from '@/stores/accountStore';
import { useConnectionStore } from '@/stores/connectionStore';
import { useLatest } from './useLatest';
import type { Live } from './useLive';

export interface Fetched<T> extends Live<T> {
  /** Never rejects: a failure lands in `error`, beside the last answer to the same question. */
  reload(): Promise<void>;
}

interface Answer<T> {
  question: string;
  data?: T;
  error?: unknown;
}

/**
 * Runs `ask(services, ...args)` for a signed-in user: when the arguments change, and after a failure once the
 * connection is back. Null asks nothing. Arguments are compared as JSON, and new ones start with no data.
 */
export function useFetched<T, Args extends unknown[]>(
  ask: ((services: Services, ...args: Args) => Promise<T>) | null,
  ...args: Args
): Fetched<T> {
  const accountId = useAccountStore(({ me }) => me?.id);
  const question = ask && accountId ? JSON.stringify([accountId, args]) : null;
  const [answer, setAnswer] = useState<Answer<T>>();
  const { data, error = null } = answer?.question === question ? answer : {};
  const latest = useLatest({ ask, args, error });
  const lastTurn = useRef(0);

  const reload = useCallback(async () => {
    const turn = ++lastTurn.current;
    if (!question) return;
    const outcome = await latest.current.ask?.(services(), ...latest.current.args).then(
      (data) => ({ data, error: null }),
      (error: unknown) => ({ error }),
    );
    if (turn !== lastTurn.current) return;
    setAnswer((last) => ({ ...(last?.question === question && last), question, ...outcome }));
  }, [question, latest]);

  useEffect(() => {
    void reload();
    return useConnectionStore.subscribe(({ online }, before) => {
      if (online && !before.online && latest.current.error) void reload();
    });
  }, [reload, latest]);

  return useMemo(() => ({ data, error, reload }), [data, error, reload]);
}
