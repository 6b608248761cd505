const TICK_INTERVAL_COUNT = 3;
const STEP_MULTIPLIERS = [1, 1.5, 2, 2.5, 3, 4, 5, 6, 8, 10];
const LABEL_CHARACTER_WIDTH = 6.6;

/** Returns a function that maps 0…`maxValue` linearly onto `start`…`end`. */
export function createLinearScale(maxValue, [start, end]) {
  return (value) => start + (value / (maxValue || 1)) * (end - start);
}

/** Returns evenly spaced round integers from 0 to at least `maxValue`. */
export function calculateTicks(maxValue) {
  const minStep = Math.max(maxValue / TICK_INTERVAL_COUNT, 1);
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step = STEP_MULTIPLIERS.map((multiplier) => multiplier * magnitude).find(
    (candidate) => candidate >= minStep && Number.isInteger(candidate),
  );
  return Array.from({ length: TICK_INTERVAL_COUNT + 1 }, (_, index) => index * step);
}

/** SVG text cannot be measured before it is drawn, so this estimates the widest of `labels`. */
export function estimateLabelWidth(labels) {
  return Math.max(...labels.map((label) => label.length)) * LABEL_CHARACTER_WIDTH;
}
