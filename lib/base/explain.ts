import { t } from '@/locales';
import { isUserError } from './errors';

/** Any error in words for the user. */
export const explain = (error: unknown): string =>
  isUserError(error) ? t(error.key, error.values) : t('errors.unexpected');
