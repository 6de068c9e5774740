import type { ReactNode } from 'react';
import type { Live } from '@/hooks/useLive';
import { Loaded } from './Loaded';
import { Page } from './Page';

interface Props<T> {
  title: string;
  live: Live<T>;
  /** Returns a whole Page. */
  children(data: T): ReactNode;
}

/** Loaded, for a screen whose header and footer depend on what is read. */
export function LoadedPage<T>({ title, live, children }: Props<T>) {
  const content = <Loaded live={live}>{children}</Loaded>;
  return live.data === undefined ? <Page title={title}>{content}</Page> : content;
}
