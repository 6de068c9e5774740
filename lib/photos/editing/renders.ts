import { isUserError, UserError } from '@/lib/base/errors';
import type { Rect } from '@/lib/base/geometry';
import type { Transaction } from '@/lib/db/database';
import { putRecords, readWhere } from '@/lib/db/table';
import type { Reencode } from '@/lib/device/jpegSizes';
import { isRetouched, type PhotoEdits } from '@/lib/photos/edits';
import { picturePath, picturesTable, type Picture } from '@/lib/photos/pictures';
import type { Pixels } from '@/lib/photos/pixels/image';
import { PICTURE_SIZES, storePicture } from '@/lib/photos/store';
import type { Services } from '@/lib/services';
import { openDarkroom } from './darkroom';
import { inkedPart } from './ink';
import type { PixelDevice } from './pixelPort';

export interface RenderDevice {
  pixels: PixelDevice;
  reencode: Reencode;
  /** The strokes and text within a part of the photo, on a clear ground. */
  drawInk(edits: PhotoEdits, part: Rect): Promise<Pixels>;
}

/** Once this commits the edit is safe: the file is made from the row, now or after a restart. */
export function queueRender(tx: Transaction, id: string, baseId: string, edits: PhotoEdits): Promise<void> {
  const unmade = { sourceName: null, width: null, height: null, createdAt: tx.clock.now() };
  return putRecords(tx, picturesTable, [{ ...unmade, id, state: 'rendering', baseId, edits }]);
}

async function retouch({ pixels, drawInk }: RenderDevice, uri: string, edits: PhotoEdits) {
  const part = inkedPart(edits, await pixels.measure(uri));
  const ink = part ? { ...part, ...(await drawInk(edits, part)) } : undefined;
  return openDarkroom(pixels, uri).print(edits, ink);
}

async function render(services: Services, device: RenderDevice, { id, baseId, edits }: Picture): Promise<void> {
  const original = baseId && (await services.files.uri(picturePath(baseId, 'full')));
  if (!original || !edits) throw new Error(`The original of picture ${id} is missing.`);
  const print = isRetouched(edits) ? await retouch(device, original, edits) : null;
  try {
    await storePicture(services, id, await device.reencode(print?.uri ?? original, PICTURE_SIZES, edits));
  } finally {
    print?.release();
  }
}

/** Makes the file for every edit that waits. One that fails stays waiting, and holds up no other. */
export async function renderWaiting(services: Services, device: RenderDevice): Promise<void> {
  const failures: unknown[] = [];
  for (const picture of await readWhere(services.db, picturesTable, `state = 'rendering' ORDER BY rowid`))
    await render(services, device, picture).catch((error: unknown) => failures.push(error));
  const [cause] = failures;
  if (failures.length > 0) throw isUserError(cause) ? cause : new UserError('editor.notFinished', {}, { cause });
}
