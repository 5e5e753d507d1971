import { act, screen } from '@testing-library/react-native';

import { RECONNECT_GRACE_MS } from '../../hooks/useIsDataStale';
import { buildStop } from '../../testing/builders';
import { advanceTime, flushRequests, openTab, renderApp } from '../../testing/renderApp';
import { getServerTime, serverClock } from '../serverClock';
import { REFETCH_INTERVAL_MS } from './CacheSynchronizer';
import { MAX_RETRY_DELAY_MS, IDLE_TIMEOUT_MS } from './LiveConnection';
import { REPAIR_INTERVAL_MS } from './LiveSync';

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-11T07:38:00Z') }));

test('no bar shows while the connection is live', async () => {
  await renderApp();

  await advanceTime(2 * RECONNECT_GRACE_MS);

  expect(screen.queryByText(/Last updated/)).toBeNull();
});

test('the bar keeps the time of the last data while offline', async () => {
  const { setIsOnline } = await renderApp();

  await setIsOnline(false);
  await advanceTime(3 * REPAIR_INTERVAL_MS);

  expect(screen.getByText('Offline · Last updated 7:38 AM')).toBeOnTheScreen();
});

test('the bar shows when the phone has a network but the server is down', async () => {
  const { server } = await renderApp();
  server.isReachable = false;

  act(() => server.closeSockets(1006));
  await advanceTime(RECONNECT_GRACE_MS);

  expect(screen.getByText('Connecting · Last updated 7:38 AM')).toBeOnTheScreen();
});

test('coming back online refetches and hides the bar', async () => {
  const { server, setIsOnline } = await renderApp();
  await openTab('Stops');
  await setIsOnline(false);
  server.data.stops.push(buildStop({ name: 'Birch Ave' }));

  await setIsOnline(true);

  expect(screen.getByText('Birch Ave')).toBeOnTheScreen();
  expect(screen.queryByText(/Last updated/)).toBeNull();
});

test('after a long time in the background, the bar shows until the refetch has finished', async () => {
  const { server, setAppState } = await renderApp();
  await setAppState('background');
  jest.setSystemTime(new Date('2027-01-11T09:00:00Z'));
  let respond: (vehicles: unknown) => void = jest.fn();
  server.handle('GET /vehicles', () => new Promise(resolve => (respond = resolve)));

  await setAppState('active');
  expect(screen.getByText('Connecting · Last updated 7:38 AM')).toBeOnTheScreen();

  respond([]);
  await flushRequests();
  expect(screen.queryByText(/Last updated/)).toBeNull();
});

test('a socket that falls silent is replaced', async () => {
  const { server } = await renderApp();

  await advanceTime(IDLE_TIMEOUT_MS + 1000);

  expect(server.sockets.map(socket => socket.isOpen)).toEqual([false, true]);
});

test('heartbeats keep the socket open', async () => {
  const { server } = await renderApp();

  await advanceTime(IDLE_TIMEOUT_MS - 1000);
  server.sockets[0]?.receiveMessage({ type: 'heartbeat', serverTime: server.getServerTime() });
  await advanceTime(IDLE_TIMEOUT_MS - 1000);

  expect(server.sockets.map(socket => socket.isOpen)).toEqual([true]);
});

test('reconnection attempts back off', async () => {
  const { server } = await renderApp();
  server.isReachable = false;

  act(() => server.closeSockets(1006));
  await advanceTime(60_000);

  // Delays of 1, 2, 4, 8, 16 and 30 s, each shortened by up to half.
  expect(server.sockets.length - 1).toBeGreaterThanOrEqual(5);
  expect(server.sockets.length - 1).toBeLessThanOrEqual(7);
});

test('the socket reconnects by itself after a long outage', async () => {
  const { server } = await renderApp();
  server.isReachable = false;
  act(() => server.closeSockets(1006));
  await advanceTime(10 * 60_000);

  server.isReachable = true;
  await advanceTime(MAX_RETRY_DELAY_MS);

  expect(screen.queryByText(/Last updated/)).toBeNull();
});

test('a socket that is closed for an expired token reconnects with a new one', async () => {
  const { server } = await renderApp();
  server.sessionToken = 'next-token';

  act(() => server.closeSockets(4401));
  await flushRequests();
  await advanceTime(1000);

  expect(server.sockets.at(-1)?.sentMessages).toMatchObject([{ token: 'next-token' }]);
});

test('the periodic repair refetches the vehicles of a healthy connection', async () => {
  const { server } = await renderApp();
  const requestCount = server.getRequests('GET /vehicles').length;
  await advanceTime(REPAIR_INTERVAL_MS / 2);
  server.sockets[0]?.receiveMessage({ type: 'heartbeat', serverTime: server.getServerTime() });

  await advanceTime(REPAIR_INTERVAL_MS / 2);

  expect(server.getRequests('GET /vehicles')).toHaveLength(requestCount + 1);
});

test('a burst of frames that name a resource refetches it at once and then once more', async () => {
  const { server } = await renderApp();
  const requestCount = server.getRequests('GET /sites').length;

  for (let frameIndex = 0; frameIndex < 5; frameIndex += 1) {
    act(() => server.sendChanges({ refetch: ['sites'] }));
    await flushRequests();
  }
  await advanceTime(2 * REFETCH_INTERVAL_MS);

  expect(server.getRequests('GET /sites')).toHaveLength(requestCount + 2);
});

test("the server's clock is used when the phone's is 4 minutes fast, also after an offline restart", async () => {
  const { server, setIsOnline, restartApp } = await renderApp();
  server.clockOffsetMs = -4 * 60_000;
  await setIsOnline(true);
  await setIsOnline(false);
  act(() => screen.unmount());
  serverClock.setState({ offsetMs: 0 });

  await restartApp();

  expect(getServerTime()).toBe(Date.parse(server.getServerTime()));
});
