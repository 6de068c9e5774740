/** EXIF tags by their standard names. */
export type ExifTags = Record<string, unknown>;

/** A file from the picker or the camera. It has no width, height or type, because pickers get those wrong. */
export interface PickedPhoto {
  /** Good until `release`, and not after a restart. */
  uri: string;
  name: string;
  size: number;
  exif: ExifTags;
  /** Drops the picker's copy, which still says where the photo was taken. */
  release(): void;
}

export type CameraAccess = 'granted' | 'askable' | 'refused';
