import { splitLine } from './mapGeometry';

// Two segments of about 1,112 m each.
const LINE = [
  [0, 0],
  [0.01, 0],
  [0.02, 0],
];

test('splits a line inside the segment that holds the distance', () => {
  const splitPoint = [expect.closeTo(0.015, 5), 0];

  expect(splitLine(LINE, 1668)).toEqual({
    travelled: [LINE[0], LINE[1], splitPoint],
    remaining: [splitPoint, LINE[2]],
  });
});

test('leaves nothing remaining past the end of the line', () => {
  expect(splitLine(LINE, 9000)).toEqual({ travelled: LINE, remaining: [] });
});
