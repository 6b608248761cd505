// A substring scan, unlike a word index, needs no build step and also finds text without spaces.
import { normalizeText } from './text.js';

const MATCH_QUALITIES = { none: 0, infix: 0.08, prefix: 0.5, word: 1 };
const TITLE_WEIGHT = 5;
const MAX_COUNTED_OCCURRENCES = 8;
// In a body of this length, one occurrence earns half of the frequency bonus.
const REFERENCE_BODY_LENGTH = 1000;
const WORD_CHARACTER_PATTERN = /[a-z0-9\u00df-\u052f]/;

const normalizedTextCache = new WeakMap();

function getNormalizedText(doc, { title, body }) {
  const cached = normalizedTextCache.get(doc);
  if (cached?.title === title && cached.body === body) return cached.normalized;

  const normalized = { title: normalizeText(title), body: normalizeText(body) };
  normalizedTextCache.set(doc, { title, body, normalized });
  return normalized;
}

function getMatchQuality(text, index, length) {
  if (WORD_CHARACTER_PATTERN.test(text.charAt(index - 1))) return MATCH_QUALITIES.infix;
  return WORD_CHARACTER_PATTERN.test(text.charAt(index + length))
    ? MATCH_QUALITIES.prefix
    : MATCH_QUALITIES.word;
}

/** Returns the `count` of occurrences of `term`, capped, and the best `quality` among them. */
function measureOccurrences(text, term) {
  let count = 0;
  let quality = MATCH_QUALITIES.none;
  let index = text.indexOf(term);
  while (index >= 0 && count < MAX_COUNTED_OCCURRENCES) {
    count += 1;
    quality = Math.max(quality, getMatchQuality(text, index, term.length));
    index = text.indexOf(term, index + term.length);
  }
  return { count, quality };
}

function scoreTitle(title, term) {
  const { quality } = measureOccurrences(title, term);
  if (quality === MATCH_QUALITIES.none) return 0;
  const startBonus = title.startsWith(term) ? 1 : 0;
  const coverageBonus = term.length / title.length;
  return TITLE_WEIGHT * quality * (1 + startBonus + coverageBonus);
}

function scoreBody(body, term) {
  const { count, quality } = measureOccurrences(body, term);
  if (count === 0) return 0;
  const frequencyBonus = count / (count + body.length / REFERENCE_BODY_LENGTH);
  return quality * (1 + frequencyBonus);
}

function scoreTerm({ title, body }, term) {
  return scoreTitle(title, term) + scoreBody(body, term);
}

/** Returns 0 unless every term occurs. */
function scoreTerms(text, terms) {
  let score = 0;
  for (const term of terms) {
    const termScore = scoreTerm(text, term);
    if (termScore === 0) return 0;
    score += termScore;
  }
  const phraseScore = terms.length > 1 ? scoreTerm(text, terms.join(' ')) : 0;
  return score + terms.length * phraseScore;
}

export function splitSearchTerms(query) {
  return normalizeText(query).split(/\s+/).filter(Boolean);
}

/**
 * Returns the docs that contain every word of `query`, best first, ignoring case and accents. A
 * title outranks a body, a whole word a part of one, and a phrase scattered words. An empty query
 * matches nothing. `getText` gives the `{ title, body }` of a record that is not a doc.
 */
export function searchDocs(docs, query, { getText = (doc) => doc } = {}) {
  const terms = splitSearchTerms(query);
  if (terms.length === 0) return [];

  return docs
    .map((doc) => ({ doc, score: scoreTerms(getNormalizedText(doc, getText(doc)), terms) }))
    .filter(({ score }) => score > 0)
    .sort((first, second) => second.score - first.score)
    .map(({ doc }) => doc);
}
