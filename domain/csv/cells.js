const TOTAL_LABEL_PATTERN =
  /^((grand|service|sub)[-\s]?)?(totals?|sum|summe|gesamt|gesamtsumme|zwischensumme)(\s(points|amount|spend|costs?))?:?$/i;

export const TOTAL_ROW_MESSAGE = 'This row is a total, so it’s left out.';

export function isTotalLabel(cell) {
  return TOTAL_LABEL_PATTERN.test(cell.trim());
}

/** Tests for an empty cell, or for what people and databases write in its place. */
export function isBlankCell(cell) {
  return /^(|[-–—?]|n\/?a|null|none)$/i.test(cell);
}

/** Returns undefined if the column is not mapped. */
export function parseBooleanCell(cell) {
  return cell === undefined ? undefined : /^(yes|y|true|x|1)$/i.test(cell);
}
