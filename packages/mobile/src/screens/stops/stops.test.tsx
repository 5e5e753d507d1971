import { fireEvent, screen } from '@testing-library/react-native';

import { buildRoute, buildStop } from '../../testing/builders';
import { sortByScreenPosition } from '../../testing/listRows';
import { flushRequests, openTab, pressButton } from '../../testing/renderApp';
import {
  buildMapleLoop,
  renderMorning,
  STOPS,
  type MorningOptions,
} from '../../testing/tripFixtures';

async function openStops(options?: MorningOptions) {
  const app = await renderMorning({
    routes: [buildMapleLoop(), buildRoute({ id: 'parcels', name: 'Parcel Round', mode: 'fleet' })],
    stops: [
      ...STOPS,
      buildStop({ name: 'Café Río' }),
      buildStop({ name: 'Loading Dock', routeIds: ['parcels'] }),
    ],
    ...options,
  });
  await openTab('Stops');
  return app;
}

async function searchStops(searchText: string) {
  fireEvent.changeText(screen.getByLabelText('Search stops'), searchText);
  await flushRequests();
}

const getStopNames = (): string[] =>
  sortByScreenPosition(screen.queryAllByLabelText(/, (Pickup|School)/)).map(
    row => row.props.accessibilityLabel.split(',')[0],
  );

test("lists the mode's stops and the stops that no route serves", async () => {
  await openStops();

  expect(getStopNames()).toEqual(['Birch Ave', 'Café Río', 'Elm Park', 'Lincoln Elementary']);
});

test('searches without case or accents', async () => {
  await openStops();

  await searchStops('CAFE');

  expect(getStopNames()).toEqual(['Café Río']);
});

test('filters by kind', async () => {
  await openStops();

  fireEvent.press(screen.getByRole('checkbox', { name: 'Schools' }));

  expect(getStopNames()).toEqual(['Lincoln Elementary']);
});

test('filters by route', async () => {
  await openStops();

  await pressButton('All routes');
  fireEvent.press(screen.getByLabelText('Maple Loop'));

  expect(getStopNames()).toEqual(['Birch Ave', 'Elm Park', 'Lincoln Elementary']);
});

test('says "No stops match" when nothing does', async () => {
  await openStops();

  await searchStops('harbour');

  expect(screen.getByText('No stops match')).toBeOnTheScreen();
});

test('clears the search from the empty state', async () => {
  await openStops();
  await searchStops('harbour');

  await pressButton('Show all stops');

  expect(getStopNames()).toHaveLength(4);
});

test('points an organization without stops to the web console', async () => {
  await openStops({ stops: [] });

  expect(screen.getByText(/Add stops .* web console/)).toBeOnTheScreen();
});

test('mounts only a screenful of 5,000 stops', async () => {
  await openStops({
    stops: Array.from({ length: 5000 }, (_, index) => buildStop({ name: `Stop ${index}` })),
  });

  expect(getStopNames()).toContain('Stop 0');
  expect(getStopNames().length).toBeLessThan(50);
});
