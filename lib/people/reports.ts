import { UserError } from '@/lib/base/errors';
import { lengthOf, tidy } from '@/lib/base/text';
import type { Services } from '@/lib/services';
import { change } from './server';

export const REPORT_REASONS = ['spam', 'abuse', 'explicit', 'impersonation', 'other'] as const;
export const MOST_DETAILS = 500;

export interface Report {
  personId: string;
  /** Left out when the report is about the person. */
  reviewId?: string;
  reason: (typeof REPORT_REASONS)[number];
  details: string;
}

export async function fileReport(services: Services, { personId, reviewId, reason, details }: Report): Promise<void> {
  const words = tidy(details);
  if (lengthOf(words) > MOST_DETAILS) throw new UserError('errors.tooLong', { count: lengthOf(words) - MOST_DETAILS });
  await change(services, 'file_report', { person: personId, review: reviewId, why: reason, words });
}
