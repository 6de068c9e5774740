import { UserError } from '@/lib/base/errors';
import { invoke, needRemote, rpc } from '@/lib/remote/calls';
import type { Services } from '@/lib/services';
import { phoneForms } from './phone';

export interface Discovery {
  findable: boolean;
  hasNumber: boolean;
}

export const fetchDiscovery = (services: Services): Promise<Discovery> => rpc(needRemote(services), 'my_discovery');

export const setFindable = (services: Services, findable: boolean): Promise<void> =>
  rpc(needRemote(services), 'set_findable', { findable });

/** Returns its E.164 form. One form is enough, since whoever looks for it tries them all. */
export async function saveOwnNumber(services: Services, typed: string, country: string): Promise<string> {
  const [number] = phoneForms(typed, country);
  if (!number) throw new UserError('people.discovery.badNumber');
  await invoke(needRemote(services), 'set-own-number', { number });
  return number;
}

export const removeOwnNumber = (services: Services): Promise<void> =>
  invoke(needRemote(services), 'set-own-number', { number: null });
