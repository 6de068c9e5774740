import { limits } from '@/constants/limits';
import { isCalendarDate } from '@/lib/base/dates';
import { UserError } from '@/lib/base/errors';
import { lengthOf, tidy } from '@/lib/base/text';
import type { CalendarDate } from '@/lib/base/types';
import type { Draft, DraftFields } from './draft';

export type Problems = Partial<Record<keyof DraftFields, UserError>>;

/** What stops a draft from being saved, by field, in the order of the form. */
export function problemsWith(draft: Draft, publish: boolean, today: CalendarDate): Problems {
  const problems: Problems = {};
  if (!draft.place) problems.place = new UserError('compose.problems.place');
  if (publish && !draft.verdict) problems.verdict = new UserError('compose.problems.verdict');
  for (const field of ['dish', 'note'] as const) {
    const most = limits[field];
    if (lengthOf(tidy(draft[field])) > most) problems[field] = new UserError(`compose.problems.${field}`, { most });
  }
  // After a flight west, a date that was saved as today can be tomorrow.
  const inFuture = draft.visitedOn > today && draft.visitedOn !== draft.opened?.visitedOn;
  if (inFuture || !isCalendarDate(draft.visitedOn)) problems.visitedOn = new UserError('compose.problems.visitedOn');
  return problems;
}
