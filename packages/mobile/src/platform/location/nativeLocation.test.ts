import Geolocation from '@react-native-community/geolocation';
import { PermissionsAndroid, Platform } from 'react-native';

import { enqueuePermissionRequest } from '../enqueuePermissionRequest';
import { createNativeLocation } from './nativeLocation';

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  getCurrentPosition: jest.fn(),
}));

function mockPosition(latitude, longitude) {
  Geolocation.getCurrentPosition.mockImplementation(onSuccess =>
    onSuccess({ coords: { latitude, longitude } }),
  );
}

function mockPositionError(code) {
  Geolocation.getCurrentPosition.mockImplementation((_onSuccess, onError) => onError({ code }));
}

afterEach(() => jest.restoreAllMocks());

test('returns the coordinates of the phone', async () => {
  mockPosition(40.76, -111.89);

  const result = await createNativeLocation().getCurrentPosition();

  expect(result).toEqual({ status: 'granted', lat: 40.76, lng: -111.89 });
});

test('never enables background location', () => {
  createNativeLocation();

  expect(Geolocation.setRNConfiguration).toHaveBeenLastCalledWith(
    expect.objectContaining({
      authorizationLevel: 'whenInUse',
      enableBackgroundLocationUpdates: false,
    }),
  );
});

describe('on iOS', () => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'ios'));

  test('reports a grant when a position arrives', async () => {
    mockPosition(40.76, -111.89);

    expect(await createNativeLocation().requestPermission()).toBe('granted');
  });

  test.each([
    [1, 'denied'],
    [2, 'unavailable'],
    [3, 'unavailable'],
  ])('reports error code %d as %s', async (code, expectedPermission) => {
    mockPositionError(code);

    expect(await createNativeLocation().requestPermission()).toBe(expectedPermission);
  });
});

describe('on Android', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
    jest.spyOn(PermissionsAndroid, 'requestMultiple').mockResolvedValue({});
  });

  test('reports a grant made in the prompt', async () => {
    jest.spyOn(PermissionsAndroid, 'check').mockResolvedValueOnce(false).mockResolvedValue(true);

    expect(await createNativeLocation().requestPermission()).toBe('granted');
  });

  test('reports a denial made in the prompt', async () => {
    jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(false);

    expect(await createNativeLocation().requestPermission()).toBe('denied');
  });

  test('answers a position request without permission with a denial', async () => {
    jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(false);
    mockPositionError(2);

    expect(await createNativeLocation().getCurrentPosition()).toEqual({ status: 'denied' });
  });

  test('prompts only after an open prompt has been answered', async () => {
    jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(false);
    let answerOpenPrompt;
    void enqueuePermissionRequest(() => new Promise(resolve => (answerOpenPrompt = resolve)));

    const permission = createNativeLocation().requestPermission();
    await new Promise(resolve => setTimeout(resolve, 0));
    expect(PermissionsAndroid.requestMultiple).not.toHaveBeenCalled();

    answerOpenPrompt();
    await permission;
    expect(PermissionsAndroid.requestMultiple).toHaveBeenCalledTimes(1);
  });

  test('does not prompt again after a grant of approximate location', async () => {
    jest
      .spyOn(PermissionsAndroid, 'check')
      .mockImplementation(async permission => permission.endsWith('COARSE_LOCATION'));

    await createNativeLocation().requestPermission();

    expect(PermissionsAndroid.requestMultiple).not.toHaveBeenCalled();
  });
});
