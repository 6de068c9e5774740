import { Cancelled, isUnreachable, isUserError } from '@/lib/base/errors';
import { explain } from '@/lib/base/explain';
import { t } from '@/locales';
import { confirm } from '@/stores/promptStore';

/** Offers another try for as long as the server is slow or out of reach. */
export async function withRetry<T>(call: () => Promise<T>): Promise<T> {
  try {
    return await call();
  } catch (error) {
    if (!isUnreachable(error)) throw error;
    const title = t(isUserError(error, 'errors.tooSlow') ? 'account.noAnswer' : 'errors.offlineTitle');
    if (await confirm({ title, body: explain(error), action: t('common.retry'), dismissLabel: t('common.notNow') }))
      return withRetry(call);
    throw new Cancelled();
  }
}
