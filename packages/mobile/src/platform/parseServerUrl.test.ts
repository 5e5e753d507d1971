import { parseServerUrl } from './parseServerUrl';

test('removes a trailing slash', () => {
  const serverUrl = parseServerUrl('https://fleet.example.org/', { isCleartextAllowed: false });

  expect(serverUrl).toBe('https://fleet.example.org');
});

test('accepts http in a debug build', () => {
  const serverUrl = parseServerUrl('http://localhost:8000', { isCleartextAllowed: true });

  expect(serverUrl).toBe('http://localhost:8000');
});

test('refuses http in a release build', () => {
  expect(() => parseServerUrl('http://fleet.example.org', { isCleartextAllowed: false })).toThrow(
    'must use https',
  );
});

test.each([undefined, '', 'fleet.example.org'])('refuses the value %p', value => {
  expect(() => parseServerUrl(value, { isCleartextAllowed: true })).toThrow('must be a URL');
});
