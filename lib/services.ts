import type { Clock } from '@/lib/base/clock';
import type { Identity } from '@/lib/base/types';
import type { Database } from '@/lib/db/database';
import type { FileStore, KeyValueStore } from '@/lib/device/ports';
import type { Remote } from '@/lib/remote/client';

/** One device. lib/ takes it as an argument, so that tests and scripts can run several side by side under Node. */
export interface Services {
  db: Database;
  clock: Clock;
  identity: Identity;
  files: FileStore;
  keyValue: KeyValueStore;
  /** Null in a build without server settings. */
  remote: Remote | null;
  newId(): string;
}
