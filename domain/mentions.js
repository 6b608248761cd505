import { formatUserToken, normalizeText, replaceUserTokens, USER_TOKEN_PATTERN } from './text.js';

const MAX_QUERY_LENGTH = 60;
const WORD_SEPARATOR_PATTERN = /[\s\-.'’]+/g;
// An `@` that follows one of these belongs to an e-mail address or a URL.
const ADDRESS_CHARACTER_PATTERN = /[\w/]/;
// Latin, Greek and Cyrillic letters. Scripts without spaces between words can follow a name directly.
const NAME_CONTINUATION_PATTERN = /^-?[\w\u00c0-\u052f]/;

function normalizeName(name) {
  return normalizeText(name).replace(WORD_SEPARATOR_PATTERN, ' ');
}

function getMatchRank(name, searchTerm) {
  if (name.startsWith(searchTerm)) return 0;
  return name.includes(` ${searchTerm}`) ? 1 : 2;
}

/**
 * Returns the members whose `displayName` contains `query`, ignoring case, accents and a leading
 * `@`. Matches at the start of the name come first, then those at the start of a word.
 */
export function filterMentionCandidates(members, query) {
  const searchTerm = normalizeName(query.replace(/^@/, ''));
  return members
    .map((member) => ({ member, name: normalizeName(member.displayName) }))
    .filter(({ name }) => name.includes(searchTerm))
    .sort(
      (first, second) =>
        getMatchRank(first.name, searchTerm) - getMatchRank(second.name, searchTerm),
    )
    .map(({ member }) => member);
}

function isMentionStart(text, index) {
  return text[index] === '@' && !ADDRESS_CHARACTER_PATTERN.test(text[index - 1] ?? '');
}

/** Returns `{ startIndex, query }` for the mention that is being typed at `caretIndex`, or null. */
export function findMentionQuery(text, caretIndex) {
  const startIndex = text.slice(0, caretIndex).lastIndexOf('@');
  if (!isMentionStart(text, startIndex)) return null;
  const query = text.slice(startIndex + 1, caretIndex);
  return query.length > MAX_QUERY_LENGTH || /^\s|\n/.test(query) ? null : { startIndex, query };
}

/** Returns those of `people` whose name is the longest one that `text` has at `index`. */
function findNamedPeople(text, index, people) {
  const namedPeople = people.filter(({ displayName }) => {
    const endIndex = index + displayName.length;
    return (
      text.startsWith(displayName, index) &&
      !NAME_CONTINUATION_PATTERN.test(text.slice(endIndex, endIndex + 2))
    );
  });
  const maxLength = Math.max(...namedPeople.map(({ displayName }) => displayName.length));
  return namedPeople.filter(({ displayName }) => displayName.length === maxLength);
}

/**
 * Replaces each `@Display Name` in `text` with that person's user token. Where people share a name,
 * `selectedPeople` (the picker's choices, in order) take precedence over `members`.
 */
export function encodeMentions(text, { members, selectedPeople = [] }) {
  const unusedSelections = new Set(selectedPeople);
  let body = '';
  let index = 0;
  while (index < text.length) {
    const [person] = isMentionStart(text, index)
      ? findNamedPeople(text, index + 1, [...unusedSelections, ...selectedPeople, ...members])
      : [];
    unusedSelections.delete(person);
    body += person ? formatUserToken(person.userId) : text[index];
    index += person ? person.displayName.length + 1 : 1;
  }
  return body;
}

/** Replaces each user token in `body` with `@Display Name`. */
export function decodeMentions(body, getMember) {
  return replaceUserTokens(body, (userId) => `@${getMember(userId).displayName}`);
}

export function listMentionedIds(body) {
  return [...new Set(Array.from(body.matchAll(USER_TOKEN_PATTERN), ([, userId]) => userId))];
}
