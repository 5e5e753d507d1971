import { enqueuePermissionRequest } from './enqueuePermissionRequest';

test('a failed request does not block the next one', async () => {
  enqueuePermissionRequest(() => Promise.reject(new Error('No activity.'))).catch(() => undefined);

  expect(await enqueuePermissionRequest(async () => 'granted')).toBe('granted');
});
