import { clampNumber } from '../../domain/numbers.js';

const MIN_WRAPPED_LENGTH = 11;
const MAX_WRAPPED_LENGTH = 30;
const TARGET_LINE_COUNT = 4;

function getMaxLength(texts) {
  return texts.reduce((maxLength, text) => Math.max(maxLength, text.length), 0);
}

/**
 * Measures a table column in characters. `maxLength` is its longest cell. `minLength` keeps words
 * whole and wraps that cell to about TARGET_LINE_COUNT lines.
 */
export function measureColumn(cellTexts) {
  const maxLength = getMaxLength(cellTexts);
  const maxWordLength = getMaxLength(cellTexts.flatMap((text) => text.split(' ')));
  const wrappedLength = clampNumber(
    Math.max(maxWordLength, Math.ceil(maxLength / TARGET_LINE_COUNT)),
    MIN_WRAPPED_LENGTH,
    MAX_WRAPPED_LENGTH,
  );
  return { minLength: Math.min(wrappedLength, maxLength), maxLength };
}
