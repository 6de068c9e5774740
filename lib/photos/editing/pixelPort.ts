import type { View } from 'react-native';
import type Svg from 'react-native-svg';
import type { Size } from '@/lib/base/geometry';
import type { SizeLimit } from '@/lib/device/jpegSizes';
import type { ScratchImage } from '@/lib/device/ports';
import type { CallWorker } from '@/lib/device/workerJobs';
import type { Pixels } from '@/lib/photos/pixels/image';
import type * as jobs from '@/lib/photos/pixels/jobs';

/** How a platform gets pixels in and out, and where it works on them. None of it may hold up the screen. */
export interface PixelDevice {
  /** As large as can be filtered again between two taps. */
  previewLimit: SizeLimit;
  measure(uri: string): Promise<Size>;
  read(uri: string, limit: SizeLimit): Promise<Pixels>;
  /** What an Svg draws, where `frame` is the view around it. */
  snapshot(drawn: { svg: Svg; frame: View }, size: Size): Promise<Pixels>;
  write(pixels: Pixels): Promise<ScratchImage>;
  run: CallWorker<typeof jobs>;
}
