import { screen } from '@testing-library/react-native';

import { openTab, pressButton, renderApp } from '../testing/renderApp';

jest.useFakeTimers();
jest.mock('../screens/stops/StopsScreen', () => ({
  StopsScreen: () => {
    throw new Error('Render failure.');
  },
}));

beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => undefined));

test('a screen that throws is replaced by an explanation without technical detail', async () => {
  await renderApp();

  await openTab('Stops');

  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  expect(screen.queryByText(/Render failure/)).toBeNull();
});

test('Restart returns to the map, still signed in', async () => {
  await renderApp();
  await openTab('Stops');

  await pressButton('Restart');

  expect(screen.getByRole('tab', { name: 'Map', selected: true })).toBeOnTheScreen();
});
