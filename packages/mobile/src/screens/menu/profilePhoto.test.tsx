import { act, fireEvent, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';

import { MAX_PHOTO_SIZE_BYTES } from '../../platform/photoPicker/types';
import { buildMe } from '../../testing/builders';
import { flushRequests, navigateTo, pressButton, renderApp } from '../../testing/renderApp';

jest.useFakeTimers();

const PHOTO = { uri: 'file:///cropped.jpg', sizeBytes: 50_000, file: new Blob() };

/** Node has no FileReader. This one reads a response body as the data of its URI. */
class TextFileReader {
  result = '';
  onload?: () => void;

  async readAsDataURL(blob: Blob): Promise<void> {
    this.result = `data:${await blob.text()}`;
    this.onload?.();
  }
}
Object.assign(globalThis, { FileReader: TextFileReader });

async function openProfile(pickerResult: object = { status: 'picked', photo: PHOTO }) {
  const app = await renderApp({
    me: buildMe({ photoUrl: 'https://server.test/me/photo?version=1' }),
    handlers: { 'GET /me/photo': () => new Response('old') },
  });
  app.platform.photoPicker.pickPhoto.mockResolvedValue(pickerResult);
  await navigateTo('Profile');
  return app;
}

async function chooseSource(source: string): Promise<void> {
  await pressButton('Change photo');
  const sheet = screen.UNSAFE_getAllByType(Modal).find(modal => modal.props.visible);
  await pressButton(source);
  fireEvent(sheet ?? screen.root, 'dismiss');
  await flushRequests();
}

function getPhotoUri(): string {
  return screen.getByLabelText('Photo of Dana Reyes').props.source.uri;
}

test('an accepted upload replaces the photo', async () => {
  const { server } = await openProfile();
  await chooseSource('Camera');

  server.handle('GET /me/photo', () => new Response('new'));
  server.uploads[0]?.respond(200, buildMe({ photoUrl: 'https://server.test/me/photo?version=2' }));
  await flushRequests();

  expect(getPhotoUri()).toBe('data:new');
});

test('an upload shows its progress', async () => {
  const { server } = await openProfile();
  await chooseSource('Gallery');

  act(() => server.uploads[0]?.upload.onprogress?.({ loaded: 20, total: 50 }));

  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 40 });
});

test('a failed upload keeps the old photo', async () => {
  const { server } = await openProfile();
  await chooseSource('Camera');

  server.uploads[0]?.onerror?.();
  await flushRequests();

  expect(screen.getByText(/The photo didn’t upload/)).toBeOnTheScreen();
  expect(getPhotoUri()).toBe('data:old');
});

test('Retry uploads again without a new photo', async () => {
  const { server, platform } = await openProfile();
  await chooseSource('Camera');
  server.uploads[0]?.onerror?.();

  await pressButton('Retry');

  expect(server.uploads).toHaveLength(2);
  expect(platform.photoPicker.pickPhoto).toHaveBeenCalledTimes(1);
});

test('an upload with an expired token is repeated with a new one', async () => {
  const { server } = await openProfile();
  await chooseSource('Camera');
  server.sessionToken = 'next-token';

  server.uploads[0]?.respond(401, { code: 'invalid_token' });
  await flushRequests();

  expect(server.uploads[1]?.headers.Authorization).toBe('Bearer next-token');
});

test.each([
  ['Camera', /isn’t allowed to use the camera/, 'Use gallery', 'gallery'],
  ['Gallery', /isn’t allowed to open your photos/, 'Use camera', 'camera'],
])(
  'a denied %s is explained and offers the other source',
  async (source, message, action, other) => {
    const { platform } = await openProfile({ status: 'denied' });
    await chooseSource(source);
    expect(screen.getByText(message)).toBeOnTheScreen();

    await pressButton(action);

    expect(platform.photoPicker.pickPhoto).toHaveBeenLastCalledWith(other);
  },
);

test('a cancelled picker uploads nothing', async () => {
  const { server, platform } = await openProfile({ status: 'cancelled' });

  await chooseSource('Camera');

  expect(platform.photoPicker.pickPhoto).toHaveBeenCalledWith('camera');
  expect(server.uploads).toEqual([]);
});

test('a photo over 2 MB is refused before it is sent', async () => {
  const photo = { ...PHOTO, sizeBytes: MAX_PHOTO_SIZE_BYTES + 1 };
  const { server } = await openProfile({ status: 'picked', photo });

  await chooseSource('Gallery');

  expect(screen.getByText(/over 2 MB/)).toBeOnTheScreen();
  expect(server.uploads).toEqual([]);
});

test('the photo cannot be changed offline', async () => {
  const { setIsOnline } = await openProfile();

  await setIsOnline(false);

  expect(screen.getByRole('button', { name: 'Change photo' })).toBeDisabled();
});

test('the photo still shows after an offline restart', async () => {
  const { setIsOnline, restartApp } = await openProfile();
  await setIsOnline(false);

  await restartApp();
  await navigateTo('Profile');

  expect(getPhotoUri()).toBe('data:old');
});
