/** Matches a cell that a spreadsheet would run, or that looks escaped. A negative number is neither. */
export const FORMULA_PATTERN = /^(?!-\d+(\.\d+)?$)'*[=+\-@\t\r]/;

/** Removes the apostrophe that an export puts before a cell that matches FORMULA_PATTERN. */
export function unescapeFormula(cell) {
  return cell[0] === "'" && FORMULA_PATTERN.test(cell) ? cell.slice(1) : cell;
}
