import { SaveFormat } from 'expo-image-manipulator';
import { NotAnImage, type Jpeg, type Reencode } from './jpegSizes';
import { encode, render, shrink } from './manipulator';

export const reencode: Reencode = async (uri, sizes, framing) => {
  let image = await render(uri, (context) => {
    const crop = framing?.crop;
    if (crop) context.crop({ originX: crop.x, originY: crop.y, width: crop.width, height: crop.height });
    if (framing?.turns) context.rotate(90 * framing.turns);
  }).catch((cause: unknown) => {
    throw new NotAnImage(uri, { cause });
  });
  try {
    const jpegs: Jpeg[] = [];
    for (const size of sizes) {
      const larger = image;
      image = await shrink(larger, size);
      larger.release();
      const bytes = await encode(image, { format: SaveFormat.JPEG, compress: size.quality });
      jpegs.push({ bytes, width: image.width, height: image.height });
    }
    return jpegs;
  } finally {
    image.release();
  }
};
