import { bindTrailingNumber } from './wording';

test("keeps a vehicle's number on the line of its name", () => {
  expect(bindTrailingNumber('Running late · Bus 30')).toBe('Running late · Bus\u00A030');
});
