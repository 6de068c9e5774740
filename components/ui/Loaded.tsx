import type { ReactNode } from 'react';
import type { Live } from '@/hooks/useLive';
import { Failure } from './Failure';
import { Scroller } from './Scroller';
import { Skeleton } from './Skeleton';

interface Props<T> {
  live: Live<T>;
  children(data: T): ReactNode;
  skeleton?: ReactNode;
  /** Set where there is no gutter around it yet, as when its content is a PagedList. */
  padded?: boolean;
}

/** The loading and error states of a live read. */
export function Loaded<T>({ live, children, skeleton = <Skeleton />, padded }: Props<T>) {
  if (live.data !== undefined) return children(live.data);
  const state = live.error ? <Failure error={live.error} onRetry={live.reload} /> : skeleton;
  return padded ? <Scroller>{state}</Scroller> : state;
}
