import { isUserError } from '@/lib/base/errors';
import { t } from '@/locales';
import type { SummaryLine } from './summary';

const NOTHING = ['empty', 'linkOnly', 'addressOnly', 'badPositions', 'noPins', 'table'] as const;
const TOO_MUCH = ['tooLarge', 'tooMany', 'tooDeep'] as const;

/** The heading over the reason why a file was not imported. */
export function refusalTitle(error: unknown): string {
  if (NOTHING.some((cause) => isUserError(error, `importing.errors.${cause}`))) return t('importing.nothing');
  if (TOO_MUCH.some((cause) => isUserError(error, `importing.errors.${cause}`))) return t('importing.tooMuch');
  return t('importing.unreadable');
}

export const outcomeInWords = ({ outcome, match }: SummaryLine, list: string): string =>
  t(`importing.outcomes.${outcome}`, { name: match.place?.name, list });
