import NetInfo from '@react-native-community/netinfo';

import { createNativeConnectivity } from './nativeConnectivity';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(() => jest.fn()),
}));

function collectReportedValues(networkStates) {
  const reportedValues = [];
  createNativeConnectivity().subscribe(isOnline => reportedValues.push(isOnline));
  const [emitState] = NetInfo.addEventListener.mock.lastCall;
  networkStates.forEach(state => emitState(state));
  return reportedValues;
}

test('reports a lost network as offline', () => {
  expect(collectReportedValues([{ type: 'none', isConnected: false }])).toEqual([false]);
});

test('reports an unknown state as online', () => {
  expect(collectReportedValues([{ type: 'unknown', isConnected: null }])).toEqual([true]);
});

test('reports a change from one network to another', () => {
  const reportedValues = collectReportedValues([
    { type: 'wifi', isConnected: true },
    { type: 'cellular', isConnected: true },
  ]);

  expect(reportedValues).toEqual([true, true]);
});

test('ignores a change of signal strength', () => {
  const reportedValues = collectReportedValues([
    { type: 'wifi', isConnected: true, details: { strength: 80 } },
    { type: 'wifi', isConnected: true, details: { strength: 40 } },
  ]);

  expect(reportedValues).toEqual([true]);
});

test('ignores a first state that arrives after unsubscribing', () => {
  const listener = jest.fn();
  const unsubscribe = createNativeConnectivity().subscribe(listener);
  const [emitState] = NetInfo.addEventListener.mock.lastCall;

  unsubscribe();
  emitState({ type: 'wifi', isConnected: true });

  expect(listener).not.toHaveBeenCalled();
});

test('turns off the reachability requests to a third party', () => {
  createNativeConnectivity();

  const [configuration] = NetInfo.configure.mock.lastCall;
  expect(configuration.reachabilityShouldRun()).toBe(false);
});
