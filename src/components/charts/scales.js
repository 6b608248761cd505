/** Returns a function that maps 0…`maxValue` linearly onto `start`…`end`. */
export function createLinearScale(maxValue, [start, end]) {
  return (value) => start + (value / (maxValue || 1)) * (end - start);
}
