import { fireEvent, screen } from '@testing-library/react-native';

import { layOutMap } from '../../../testing/layOutMap';
import { advanceTime, flushRequests, navigateTo, pressButton } from '../../../testing/renderApp';
import {
  buildCompletedTrip,
  renderMorning,
  VEHICLE_ID,
  type MorningOptions,
} from '../../../testing/tripFixtures';

describe('the Past trips tab', () => {
  const yesterdayTrip = buildCompletedTrip({
    id: 'late-trip',
    runName: 'Late run',
    startedAt: '2027-01-07T17:00:00+00:00',
    endedAt: '2027-01-07T17:20:00+00:00',
  });

  async function openPastTrips(options?: MorningOptions) {
    await renderMorning(options);
    await navigateTo('VehicleTrack', { vehicleId: VEHICLE_ID, tab: 'past' });
  }

  test('groups trips by date', async () => {
    await openPastTrips({ trips: [buildCompletedTrip(), yesterdayTrip] });

    const texts = screen
      .getAllByText(/^(Today|Yesterday|\w+ run)$/)
      .map(text => text.props.children);
    expect(texts).toEqual(['Today', 'Early run', 'Yesterday', 'Late run']);
  });

  test('loads the next page at the end of the list', async () => {
    await openPastTrips({
      handlers: {
        'GET /trips': ({ query }) => {
          if (!query.has('vehicleId')) {
            return { results: [], next: null };
          }
          return query.get('cursor') === 'page-2'
            ? { results: [yesterdayTrip], next: null }
            : { results: [buildCompletedTrip()], next: 'page-2' };
        },
      },
    });

    fireEvent(screen.getByText('Early run'), 'endReached');
    await flushRequests();

    expect(screen.getByText('Late run')).toBeOnTheScreen();
  });

  test('says "No past trips" when there are none', async () => {
    await openPastTrips();

    expect(screen.getByText('No past trips')).toBeOnTheScreen();
  });
});

describe('a past trip', () => {
  async function openPastTrip(trip = buildCompletedTrip()) {
    await renderMorning({ trips: [trip] });
    await navigateTo('PastTrip', { tripId: trip.id });
    await layOutMap('Map of the trip');
  }

  test('draws its trace', async () => {
    await openPastTrip();

    expect(screen.getByTestId('trip-trace').props.coordinates).toEqual([
      { latitude: 40.75, longitude: -111.89 },
      { latitude: 40.769, longitude: -111.89 },
      { latitude: 40.78, longitude: -111.89 },
    ]);
  });

  test.each([
    'Duration: 20 min',
    'Distance: 3.3 km',
    'On time: 1 of 3',
    'Elm Park, Skipped, Planned 6:08 AM',
  ])('shows "%s"', async label => {
    await openPastTrip();

    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  });

  test('moves the bus with the scrubber', async () => {
    await openPastTrip();

    fireEvent(screen.getByLabelText('Replay time'), 'valueChange', 0.25);

    expect(screen.getByLabelText('Bus 14 at 6:05 AM').props.coordinate.latitude).toBeCloseTo(
      40.7595,
    );
  });

  test('plays from the start', async () => {
    await openPastTrip();

    await pressButton('Play replay');
    await advanceTime(15_500);

    expect(screen.getByLabelText('Bus 14 at 6:10 AM')).toBeOnTheScreen();
  });

  test('stops playing at the end', async () => {
    await openPastTrip();

    await pressButton('Play replay');
    await advanceTime(31_000);

    expect(screen.getByRole('button', { name: 'Play replay' })).toBeOnTheScreen();
  });

  test('explains a missing trace', async () => {
    await openPastTrip(buildCompletedTrip({ trace: [] }));

    expect(screen.getByText('The path of this trip is not available.')).toBeOnTheScreen();
  });

  test('says so when the trip no longer exists', async () => {
    await renderMorning();

    await navigateTo('PastTrip', { tripId: 'deleted-trip' });

    expect(screen.getByText('This trip is no longer available')).toBeOnTheScreen();
  });
});
