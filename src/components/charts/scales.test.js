import fc from 'fast-check';
import { calculateTicks } from './scales.js';

test.each([
  [0, [0, 1, 2, 3]],
  [4, [0, 2, 4, 6]],
  [42, [0, 15, 30, 45]],
  [2_800_000, [0, 1_000_000, 2_000_000, 3_000_000]],
])('the ticks for a maximum of %i are %j', (maxValue, expectedTicks) => {
  expect(calculateTicks(maxValue)).toEqual(expectedTicks);
});

test('the last tick is never below the maximum', () => {
  const property = fc.property(fc.maxSafeNat(), (maxValue) => {
    expect(calculateTicks(maxValue).at(-1)).toBeGreaterThanOrEqual(maxValue);
  });
  fc.assert(property, { seed: 2 });
});
