import { createFieldError } from './errors.js';
import { assertWithinLimit } from './limits.js';
import { MAX_ITEM_TEXT_LENGTH } from './records/checklistItem.js';

const LIST_MARKER_PATTERN = /^([-*•]|\d{1,3}[.)])(\s+|$)/;
const TASK_MARKER_PATTERN = /^\[[ xX]?\](\s+|$)/;

/** Returns one item text per non-blank line, without a leading bullet, number or `[ ]`. */
export function parseItemLines(itemLines) {
  return itemLines
    .split(/[\r\n\u2028\u2029]/)
    .map((line) => line.trim().replace(LIST_MARKER_PATTERN, '').replace(TASK_MARKER_PATTERN, ''))
    .filter(Boolean);
}

/** Returns the fields of the items that `itemLines` adds after `existingItems`. Throws past a limit. */
export function buildNewItems(itemLines, existingItems = []) {
  const texts = parseItemLines(itemLines);
  assertWithinLimit('checklistSize', existingItems.length + texts.length);
  const longTextIndex = texts.findIndex((text) => text.length > MAX_ITEM_TEXT_LENGTH);
  if (longTextIndex >= 0) {
    throw createFieldError(
      'itemLines',
      `Item ${longTextIndex + 1} is too long. Use at most ${MAX_ITEM_TEXT_LENGTH} characters.`,
    );
  }
  const firstPosition = Math.max(-1, ...existingItems.map(({ position }) => position)) + 1;
  return texts.map((text, index) => ({ text, position: firstPosition + index }));
}

export function isChecklistComplete({ itemCount, checkedCount }) {
  return itemCount > 0 && checkedCount >= itemCount;
}
