export const PHOTO_SIZE_PIXELS = 512;
export const MAX_PHOTO_SIZE_BYTES = 2 * 1024 * 1024;

export type PhotoSource = 'camera' | 'gallery';

export interface PickedPhoto {
  /** A URI that `<Image>` can display. */
  uri: string;
  sizeBytes: number;
  /** The value to append to a `FormData`. React Native takes a file descriptor in place of a Blob. */
  file: Blob | { uri: string; name: string; type: string };
}

export type PhotoPickerResult =
  { status: 'picked'; photo: PickedPhoto } | { status: 'cancelled' | 'denied' | 'unavailable' };

export interface PhotoPicker {
  /** Takes or chooses a photo, then crops it to a square JPEG of `PHOTO_SIZE_PIXELS`. */
  pickPhoto(source: PhotoSource): Promise<PhotoPickerResult>;
}
