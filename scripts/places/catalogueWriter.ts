import { setTimeout as pause } from 'node:timers/promises';
import { memoryKeyValue } from '@/dev/nodeServices';
import { isRefusal, rpc } from '@/lib/remote/calls';
import { createRemote } from '@/lib/remote/client';
import type { Batch } from './loadFile';
import { LoadError } from './osmFile';

export interface Server {
  url: string;
  serviceKey: string;
}

export interface Written {
  added: number;
  updated: number;
}

const TRIES = 3;

function explain(error: unknown, url: string): string {
  if (!isRefusal(error)) return `${url} did not answer. Check the address and run this again: nothing is loaded twice.`;
  if (error.status === 401 || error.status === 403) {
    return `${url} refused the key. SUPABASE_SERVICE_ROLE_KEY must be the project's secret key, not the public one.`;
  }
  if (error.status === 404) return `${url} has no places table yet. Apply the migrations with "supabase db push".`;
  return `${url} refused the places: ${error.message}`;
}

export function catalogueWriter({ url, serviceKey }: Server): (batch: Batch) => Promise<Written> {
  const remote = createRemote({ url, key: serviceKey, storage: memoryKeyValue() });
  return async ({ places, closures }) => {
    // A load can take an hour, and writing a batch twice changes nothing, so one hiccup does not end it.
    for (let attempt = 1; ; attempt++) {
      try {
        return await rpc<Written>(remote, 'load_places', { batch: places, closures });
      } catch (cause) {
        const final = attempt === TRIES || (isRefusal(cause) && cause.status < 500);
        if (final) throw new LoadError(explain(cause, url), { cause });
        await pause(attempt * 1000);
      }
    }
  };
}
