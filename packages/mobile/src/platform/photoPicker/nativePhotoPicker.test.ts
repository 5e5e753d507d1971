import { Platform } from 'react-native';
import ImageCropPicker from 'react-native-image-crop-picker';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';

import { nativePhotoPicker } from './nativePhotoPicker';

jest.mock('react-native-image-crop-picker', () => ({
  openCamera: jest.fn(),
  openPicker: jest.fn(),
  openCropper: jest.fn(),
}));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

afterEach(() => jest.restoreAllMocks());

describe('on iOS', () => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'ios'));

  test('returns the cropped photo as a JPEG file descriptor', async () => {
    ImageCropPicker.openPicker.mockResolvedValue({ path: '/tmp/cropped.jpg', size: 4000 });

    expect(await nativePhotoPicker.pickPhoto('gallery')).toEqual({
      status: 'picked',
      photo: {
        uri: 'file:///tmp/cropped.jpg',
        sizeBytes: 4000,
        file: { uri: 'file:///tmp/cropped.jpg', name: 'photo.jpg', type: 'image/jpeg' },
      },
    });
  });

  test.each([
    ['E_PICKER_CANCELLED', 'cancelled'],
    ['E_NO_CAMERA_PERMISSION', 'denied'],
    ['E_NO_LIBRARY_PERMISSION', 'denied'],
    ['E_PICKER_CANNOT_RUN_CAMERA_ON_SIMULATOR', 'unavailable'],
  ])('reports %s as %s', async (code, status) => {
    ImageCropPicker.openCamera.mockRejectedValue({ code });

    expect(await nativePhotoPicker.pickPhoto('camera')).toEqual({ status });
  });
});

describe('on Android', () => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'android'));

  test('crops the original to a 512 by 512 JPEG', async () => {
    launchCamera.mockResolvedValue({ assets: [{ uri: 'file:///original.heic' }] });
    ImageCropPicker.openCropper.mockResolvedValue({ path: 'file:///cropped.jpg', size: 4000 });

    await nativePhotoPicker.pickPhoto('camera');

    expect(ImageCropPicker.openCropper).toHaveBeenLastCalledWith(
      expect.objectContaining({
        path: 'file:///original.heic',
        width: 512,
        height: 512,
        forceJpg: true,
      }),
    );
  });

  test('returns the cropped file and not the original', async () => {
    launchImageLibrary.mockResolvedValue({ assets: [{ uri: 'file:///original.heic' }] });
    ImageCropPicker.openCropper.mockResolvedValue({ path: 'file:///cropped.jpg', size: 4000 });

    const { photo } = await nativePhotoPicker.pickPhoto('gallery');

    expect(photo.file.uri).toBe('file:///cropped.jpg');
  });

  test.each([
    [{ didCancel: true }, 'cancelled'],
    [{ errorCode: 'permission' }, 'denied'],
    [{ errorCode: 'camera_unavailable' }, 'unavailable'],
  ])('reports the picker response %j as %s', async (response, status) => {
    launchCamera.mockResolvedValue(response);

    expect(await nativePhotoPicker.pickPhoto('camera')).toEqual({ status });
  });

  test('reports a cancelled crop', async () => {
    launchImageLibrary.mockResolvedValue({ assets: [{ uri: 'file:///original.jpg' }] });
    ImageCropPicker.openCropper.mockRejectedValue({ code: 'E_PICKER_CANCELLED' });

    expect(await nativePhotoPicker.pickPhoto('gallery')).toEqual({ status: 'cancelled' });
  });
});
