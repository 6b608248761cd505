import { truncateText } from '../text.js';

const MAX_LINE_LENGTH = 4000;

// Control sequences such as colors, operating system commands such as links, and short escapes.
const ESCAPE_SEQUENCE = /\x1b(?:\[[0-?]*[ -/]*[@-~]|\][^\x07\x1b]*|[ -/]*[0-~])/g;
const CURSOR_TO_LINE_START = /\r|\x1b\[[01]?G/;
const ERASE_LINE = /\x1b\[[02]?K/;
const CONTROL_CHARACTER = /[\x00-\x08\x0b-\x1f\x7f\ufeff]/;
const CONTROL_CHARACTERS = new RegExp(CONTROL_CHARACTER, 'g');
const RUNNER_TIMESTAMP = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{6,7}Z (?:\d\d[OE][ +])?/;

/** Truncates a sender's text and drops its unpaired surrogates, which UTF-8 cannot encode. */
export function sanitizeText(text, maxLength) {
  return truncateText(text, maxLength).replace(/\p{Surrogate}/gu, '');
}

function applyBackspaces(text) {
  const characters = [];
  for (const character of text) {
    if (character === '\b') characters.pop();
    else characters.push(character);
  }
  return characters.join('');
}

function overwritesLine(segment) {
  return ERASE_LINE.test(segment) || segment.replace(ESCAPE_SEQUENCE, '') !== '';
}

/** Returns what a terminal shows after the line's last redraw. */
function removeTerminalCodes(rawLine) {
  const lastRedraw = rawLine.split(CURSOR_TO_LINE_START).findLast(overwritesLine) ?? '';
  const text = lastRedraw.replace(ESCAPE_SEQUENCE, '');
  return (text.includes('\b') ? applyBackspaces(text) : text).replace(CONTROL_CHARACTERS, '');
}

function cleanLogLine(rawLine) {
  const line = CONTROL_CHARACTER.test(rawLine) ? removeTerminalCodes(rawLine) : rawLine;
  return sanitizeText(line.replace(RUNNER_TIMESTAMP, ''), MAX_LINE_LENGTH);
}

/** Splits on `\n` only, so line numbers match the raw log. A final newline adds no line. */
export function parseLogLines(rawLogText) {
  const rawLines = rawLogText.split('\n');
  if (rawLines.at(-1) === '') rawLines.pop();
  return rawLines.map(cleanLogLine);
}
