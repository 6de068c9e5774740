import { copyIntoFiles } from '@/lib/device/files';
import { reencode } from '@/lib/device/reencode';
import { createIntake, type Intake } from '@/lib/photos/intake';
import type { Services } from '@/lib/services';
import { services } from './services';

const intakes = new WeakMap<Services, Intake>();

/** This device's one intake, so that no two photos are ever decoded at once. */
export function intake(): Intake {
  const made = intakes.get(services()) ?? createIntake(services(), { copyIntoFiles, reencode });
  intakes.set(services(), made);
  return made;
}
