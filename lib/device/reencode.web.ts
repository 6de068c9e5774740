import { NotAnImage, type Reencode } from './jpegSizes';
import type { ReencodeJobs } from './reencodeWorker';
import { connectWorker } from './workerJobs';

// In a browser expo-image-manipulator resizes on the main thread, and holds the page for a second a photo.
const call = connectWorker<ReencodeJobs>(() => new Worker(new URL('./reencodeWorker', window.location.href)));

export const reencode: Reencode = async (uri, sizes, framing) => {
  const jpegs = await call('reencode', uri, sizes, framing);
  if (!jpegs) throw new NotAnImage(uri);
  return jpegs;
};
