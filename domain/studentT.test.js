import { calculateStudentTCdf } from './studentT.js';

test.each([
  [1, 1.963],
  [2, 1.386],
  [3, 1.25],
  [4, 1.19],
  [5, 1.156],
])('with %i degrees of freedom, the 85th percentile is %f', (degreesOfFreedom, t) => {
  expect(calculateStudentTCdf(t, degreesOfFreedom)).toBeCloseTo(0.85, 3);
});

test('is symmetric about zero', () => {
  expect(calculateStudentTCdf(-1.156, 5)).toBeCloseTo(0.15, 3);
});
