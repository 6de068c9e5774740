import { clsx } from 'clsx';

type Names<Sheet> = (keyof Sheet & string) | Partial<Record<keyof Sheet, unknown>>;

/** Picks a sheet's styles by name and condition: `joinStyles(styles, 'box', { focused })`. */
export const joinStyles = <Sheet>(sheet: Sheet, ...names: Names<NoInfer<Sheet>>[]) =>
  (clsx(names).split(' ') as (keyof Sheet)[]).map((name) => sheet[name]);
