import { createClock } from '@/lib/base/clock';
import type { Driver } from '@/lib/db/driver';
import { ensureStarterList } from '@/lib/lists/lists';
import type { Remote } from '@/lib/remote/client';
import type { Services } from '@/lib/services';
import { restoreServerTime } from '@/lib/sync/serverTime';
import { openNodeDriver } from '../nodeDriver';
import { memoryFiles, memoryKeyValue, openNodeServices } from '../nodeServices';

interface Parts {
  deviceId: string;
  accountId: string;
  remote: Remote;
  now(): number;
  newId(): string;
}

export type SimulatedPhone = Awaited<ReturnType<typeof simulatePhone>>;

/** A device that can be killed before any statement, file access, stored value or request, and launched again. */
export async function simulatePhone({ deviceId, accountId, remote, now, newId }: Parts) {
  const sqlite = openNodeDriver();
  const stores = { files: memoryFiles(), keyValue: memoryKeyValue() };

  const fuse = {
    stepsLeft: Infinity,
    step() {
      if (--fuse.stepsLeft < 0) throw new Error('Killed');
    },
  };
  const fused = <T extends object>(port: T): T =>
    new Proxy(port, {
      get:
        (target, method) =>
        async (...args: unknown[]) => {
          fuse.step();
          return Reflect.apply(Reflect.get(target, method) as () => unknown, target, args);
        },
    });

  async function launch(): Promise<Services> {
    const services = await openNodeServices({
      driver: fused<Driver>(sqlite),
      files: fused(stores.files),
      keyValue: fused(stores.keyValue),
      clock: createClock(now),
      identity: { deviceId, accountId },
      remote,
      newId,
    });
    await restoreServerTime(services);
    await services.db.write(ensureStarterList);
    return services;
  }

  const phone = {
    services: await launch(),
    fuse,
    async relaunch() {
      fuse.stepsLeft = Infinity;
      // What SQLite does by itself when it opens a file whose writer died.
      await sqlite.script('ROLLBACK').catch(() => undefined);
      phone.services = await launch();
    },
    close: sqlite.close,
  };
  return phone;
}
