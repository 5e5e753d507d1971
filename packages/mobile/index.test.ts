// Starts the phone entry point with the real adapters. Only the libraries' native sides are mocked.

jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-localize', () => jest.requireActual('react-native-localize/mock'));
jest.mock('@react-native-community/geolocation', () => ({ setRNConfiguration: jest.fn() }));
jest.mock('react-native-config', () => ({ SERVER_URL: 'https://fleet.example.org' }));
jest.mock('react-native-image-crop-picker', () => ({}));
jest.mock('react-native-image-picker', () => ({}));
jest.mock('react-native-maps', () => ({}));
jest.mock('react-native-keychain', () => ({
  getGenericPassword: jest.fn(async () => false),
  resetGenericPassword: jest.fn(async () => true),
}));

import notifee from '@notifee/react-native';
import { render, screen } from '@testing-library/react-native';
import { createElement } from 'react';
import { AppRegistry } from 'react-native';

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');

beforeAll(() => {
  jest.requireActual('./index');
});

test('registers the component under the name that the native projects start', () => {
  expect(registerComponent).toHaveBeenCalledWith('Waybell', expect.any(Function));
});

test('registers the background notification handler before any component mounts', () => {
  expect(notifee.onBackgroundEvent).toHaveBeenCalledTimes(1);
});

test('shows the sign-in screen on the first launch', async () => {
  const [, getRootComponent] = registerComponent.mock.lastCall;

  render(createElement(getRootComponent()));

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});
