import { useCallback, useEffect, useState } from 'react';
import { savedTiles } from '@/lib/boot/tiles';

const FIRST_RETRY_MS = 2000;
const LONGEST_RETRY_MS = 60_000;

/** Where to draw a tile from, or null while there is nowhere. One that fails is tried again, less and less often. */
export function useTile(url: string): { uri: string | null; onError(): void } {
  const [{ uri, failures }, setState] = useState<{ uri: string | null; failures: number }>({ uri: null, failures: 0 });

  const onError = useCallback(() => {
    savedTiles()?.forget(url);
    setState({ uri: null, failures: failures + 1 });
  }, [url, failures]);

  useEffect(() => {
    const load = () =>
      (savedTiles()?.load(url) ?? Promise.resolve(url)).then((uri) => setState({ uri, failures }), onError);
    const timer = setTimeout(load, failures && Math.min(LONGEST_RETRY_MS, FIRST_RETRY_MS * 2 ** (failures - 1)));
    return () => clearTimeout(timer);
  }, [url, failures, onError]);

  return { uri, onError };
}
