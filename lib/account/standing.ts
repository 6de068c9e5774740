import { needRemote, rpc, invoke } from '@/lib/remote/calls';
import type { Services } from '@/lib/services';

/** `closing` is a deletion that began and has not finished. */
export type Standing = 'open' | 'closing' | 'gone';

/** Needs no login, so a phone that was away can learn that its account was deleted. */
export const fetchStanding = (services: Services, account: string): Promise<Standing> =>
  rpc(needRemote(services), 'account_standing', { account });

/** Deletes the signed-in account on the server. A failure counts only if the account is still there. */
export async function closeAccount(services: Services, account: string): Promise<void> {
  try {
    await invoke(needRemote(services), 'delete-account');
  } catch (error) {
    if ((await fetchStanding(services, account)) !== 'gone') throw error;
  }
}
