import { escapePattern } from './patterns.js';
import { splitSearchTerms } from './search.js';
import { normalizeText, truncateText } from './text.js';

const EXCERPT_LEADING_LENGTH = 30;
const EXCERPT_LENGTH = 200;
// A blank line, the marker of a heading, quote or list item, a table's rule, or a code fence.
const BLOCK_BOUNDARY_PATTERN =
  /\n\n|^ *(?:#{1,6}|>|\d+\.|[-*+](?: \[[ x]\])?) |^[-:| ]{3,}$|^```.*$/m;
const LINK_PATTERN = /!?\[([^\]]*)\]\([^)]*\)/g;
const EMPHASIS_PATTERN = /\b_([^_\n]+)_\b|\*(\w[^*\n]*)\*/g;
const INLINE_MARKER_PATTERN = /\*\*|~~|`|<!--|-->/g;
const PUNCTUATED_SEPARATOR_PATTERN = /([.:!?]) · /g;

/** Maps an index in `normalizeText(text)`, whose length can differ, to the index in `text`. */
function findSourceIndex(text, normalizedIndex) {
  if (text.length <= 1) return normalizedIndex < normalizeText(text).length ? 0 : text.length;

  const head = text.slice(0, Math.floor(text.length / 2));
  const normalizedHeadLength = normalizeText(head).length;
  if (normalizedIndex < normalizedHeadLength) return findSourceIndex(head, normalizedIndex);
  return (
    head.length + findSourceIndex(text.slice(head.length), normalizedIndex - normalizedHeadLength)
  );
}

/** Splits `text` into segments of `{ text, isMatch }` around the words of a non-empty `query`. */
export function splitByMatches(text, query) {
  const longestFirst = splitSearchTerms(query).sort(
    (first, second) => second.length - first.length,
  );
  const termPattern = new RegExp(longestFirst.map(escapePattern).join('|'), 'g');

  const segments = [];
  let previousEnd = 0;
  for (const match of normalizeText(text).matchAll(termPattern)) {
    const start = findSourceIndex(text, match.index);
    const end = findSourceIndex(text, match.index + match[0].length);
    segments.push({ text: text.slice(previousEnd, start), isMatch: false });
    segments.push({ text: text.slice(start, end), isMatch: true });
    previousEnd = end;
  }
  segments.push({ text: text.slice(previousEnd), isMatch: false });
  return segments.filter((segment) => segment.text !== '');
}

/** Returns the index of the whole query or else of its first word that occurs; 0 without a match. */
function findMatchIndex(body, query) {
  const terms = splitSearchTerms(query);
  const normalizedBody = normalizeText(body);
  const term = [terms.join(' '), ...terms].find((candidate) => normalizedBody.includes(candidate));
  return term ? findSourceIndex(body, normalizedBody.indexOf(term)) : 0;
}

/** Returns the start of the match's line if it is near, or else of a word shortly before the match. */
function findExcerptStart(body, matchIndex) {
  const lineStart = body.lastIndexOf('\n', matchIndex) + 1;
  const earliestStart = matchIndex - EXCERPT_LEADING_LENGTH;
  if (lineStart >= earliestStart) return lineStart;

  const spaceOffset = body.slice(earliestStart, matchIndex).indexOf(' ');
  return spaceOffset >= 0 ? earliestStart + spaceOffset + 1 : matchIndex;
}

function stripInlineMarkdown(text) {
  return text
    .replace(LINK_PATTERN, '$1')
    .replace(INLINE_MARKER_PATTERN, '')
    .replace(EMPHASIS_PATTERN, '$1$2')
    .replace(/[\s|]+/g, ' ')
    .trim();
}

/** Returns one line of plain text from `body` around the best match of `query`. */
export function buildExcerpt(body, query) {
  const start = findExcerptStart(body, findMatchIndex(body, query));
  const excerpt = truncateText(body.slice(start), EXCERPT_LENGTH)
    .split(BLOCK_BOUNDARY_PATTERN)
    .map(stripInlineMarkdown)
    .filter(Boolean)
    .join(' · ')
    .replace(PUNCTUATED_SEPARATOR_PATTERN, '$1 ');
  const isLineStart = start === 0 || body[start - 1] === '\n';
  return isLineStart ? excerpt : `…${excerpt}`;
}
