import { groupBy } from '@/lib/base/collections';
import table from './dialPlans.generated.json';

/** How one country writes its numbers. All but `code`, `rewrite` and `lengths` are regular expressions. */
export interface DialPlan {
  code: string;
  /** Dialled before a foreign number. */
  exit: string;
  /** Dialled before a number at home. Where it captures digits, `rewrite` says what takes its place. */
  trunk?: string;
  rewrite?: string;
  lengths: number[];
  pattern: string;
}

/** An ISO 3166 code. */
export type Country = keyof typeof table;

export const dialPlans: Record<Country, DialPlan> = table;

export const COUNTRIES = Object.keys(table) as Country[];

export const isCountry = (code: unknown): code is Country => typeof code === 'string' && Object.hasOwn(table, code);

/** Several countries can share a calling code. The main one is first. */
export const plansByCode = groupBy(Object.values(dialPlans), ({ code }) => code);
