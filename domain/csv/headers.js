import { normalizeText } from '../text.js';

const MAX_HEADER_LENGTH = 80;
// Jira writes `Custom field (Story Points)`, and AWS writes `Total costs($)`.
const QUALIFIED_HEADER_PATTERN = /^(.*?)[([](.*)[)\]]$/;

/** Keeps only lower-case letters and digits, so that `Story_Points` matches `story points`. */
export function normalizeLabel(text) {
  return normalizeText(text.normalize('NFKC')).replace(/[^\p{L}\p{N}]/gu, '');
}

function listHeaderNames(header) {
  if (header.length > MAX_HEADER_LENGTH) return [];
  return (QUALIFIED_HEADER_PATTERN.exec(header.normalize('NFKC')) ?? [header]).map(normalizeLabel);
}

/**
 * Returns `matchColumns(headers)`, which gives the column index of each field that `headers` names.
 * `aliasesByField` lists each field's header names, separated by commas, the best match first.
 */
export function createColumnMatcher(aliasesByField) {
  const aliasEntries = Object.entries(aliasesByField).map(([fieldName, aliases]) => [
    fieldName,
    aliases.split(',').map(normalizeLabel),
  ]);

  return function matchColumns(headers) {
    const namesByColumn = headers.map(listHeaderNames);
    const findColumn = (alias) => namesByColumn.findIndex((names) => names.includes(alias));
    return Object.fromEntries(
      aliasEntries
        .map(([fieldName, aliases]) => [
          fieldName,
          aliases.map(findColumn).find((index) => index >= 0),
        ])
        .filter(([, index]) => index !== undefined),
    );
  };
}
