// Returns only the cropper's output: the original may be HEIC and may carry GPS coordinates.

import { Platform } from 'react-native';
import ImageCropPicker, { type Image } from 'react-native-image-crop-picker';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';

import {
  PHOTO_SIZE_PIXELS,
  type PhotoPicker,
  type PhotoPickerResult,
  type PhotoSource,
} from './types';

const CROP_OPTIONS = {
  mediaType: 'photo',
  cropping: true,
  width: PHOTO_SIZE_PIXELS,
  height: PHOTO_SIZE_PIXELS,
  forceJpg: true,
  compressImageQuality: 0.85,
} as const;

const STATUS_BY_CROPPER_ERROR_CODE: Record<string, 'cancelled' | 'denied'> = {
  E_PICKER_CANCELLED: 'cancelled',
  E_NO_CAMERA_PERMISSION: 'denied',
  E_NO_LIBRARY_PERMISSION: 'denied',
};

async function readCropperResult(croppedImage: Promise<Image>): Promise<PhotoPickerResult> {
  try {
    const { path, size } = await croppedImage;
    // The path is a file URI on Android and a bare path on iOS.
    const uri = path.startsWith('file://') ? path : `file://${path}`;
    const file = { uri, name: 'photo.jpg', type: 'image/jpeg' };
    return { status: 'picked', photo: { uri, sizeBytes: size, file } };
  } catch (error) {
    const { code = '' } = error as { code?: string };
    return { status: STATUS_BY_CROPPER_ERROR_CODE[code] ?? 'unavailable' };
  }
}

/** On iOS, image-picker reports no denial, and a cropper opened while it closes can hang. */
function pickIosPhoto(source: PhotoSource): Promise<PhotoPickerResult> {
  return readCropperResult(
    source === 'camera'
      ? ImageCropPicker.openCamera({ ...CROP_OPTIONS, useFrontCamera: true })
      : ImageCropPicker.openPicker(CROP_OPTIONS),
  );
}

/** On Android, image-picker uses the system camera and photo picker, which need no permission. */
async function pickAndroidPhoto(source: PhotoSource): Promise<PhotoPickerResult> {
  const { didCancel, errorCode, assets } = await (source === 'camera'
    ? launchCamera({ mediaType: 'photo', cameraType: 'front' })
    : launchImageLibrary({ mediaType: 'photo' }));
  if (didCancel) {
    return { status: 'cancelled' };
  }
  const path = assets?.[0]?.uri;
  if (!path) {
    return { status: errorCode === 'permission' ? 'denied' : 'unavailable' };
  }
  return readCropperResult(ImageCropPicker.openCropper({ ...CROP_OPTIONS, path }));
}

export const nativePhotoPicker: PhotoPicker = {
  pickPhoto: source => (Platform.OS === 'ios' ? pickIosPhoto(source) : pickAndroidPhoto(source)),
};
