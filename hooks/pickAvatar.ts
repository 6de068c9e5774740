import { UserError } from '@/lib/base/errors';
import { NotAnImage } from '@/lib/device/jpegSizes';
import { pickPhotos } from '@/lib/device/photoPicker';
import { reencode } from '@/lib/device/reencode';
import { withoutMetadata } from '@/lib/photos/jpegMetadata';

const AVATAR_SIZE = { longestSide: 640, pixels: 320 * 320, quality: 0.8 };

/** One small upright JPEG with no EXIF, or null if the user backs out. */
export async function pickAvatar(): Promise<Uint8Array | null> {
  const picked = (await pickPhotos(1)).at(0);
  if (!picked) return null;
  try {
    const [jpeg] = await reencode(picked.uri, [AVATAR_SIZE]);
    return withoutMetadata(jpeg.bytes);
  } catch (cause) {
    throw cause instanceof NotAnImage ? new UserError('photos.notAnImage', { name: picked.name }, { cause }) : cause;
  } finally {
    picked.release();
  }
}
