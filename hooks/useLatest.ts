import { useLayoutEffect, useRef } from 'react';

/** The newest value, for a subscription that should not restart each time it changes. */
export function useLatest<T>(value: T): { readonly current: T } {
  const latest = useRef(value);
  useLayoutEffect(() => {
    latest.current = value;
  });
  return latest;
}
