import { compareNames } from './sorting';

test('orders numbers by value and letters without case', () => {
  expect(['Van 1', 'bus 14', 'Bus 9', 'Bus 100'].sort(compareNames)).toEqual([
    'Bus 9',
    'bus 14',
    'Bus 100',
    'Van 1',
  ]);
});
