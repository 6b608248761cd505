import { truncateText, USER_TOKEN_PATTERN } from './text.js';

export const MAX_MESSAGE_LENGTH = 4000;
const MAX_PREVIEW_LENGTH = 200;

const CODE_PATTERN = /`([^`\n]+)`/;
// Takes balanced parentheses, and leaves out the punctuation that ends a sentence.
const LINK_PATTERN =
  /(https?:\/\/(?:[^\s<>()]|\([^\s<>()]*\))*(?:[^\s<>().,;:!?'"\]]|\([^\s<>()]*\)))/;

/** Splits the `text` segments on `pattern`, whose one capture group becomes a segment of `type`. */
function splitSegments(segments, pattern, type) {
  return segments.flatMap((segment) =>
    segment.type === 'text'
      ? segment.value
          .split(pattern)
          .map((value, index) => ({ type: index % 2 === 1 ? type : 'text', value }))
      : segment,
  );
}

/** Returns `{ type, value }` segments: `text`, `code`, `link` (http or https) or `mention` (a user id). */
export function parseMessageBody(body) {
  const withCode = splitSegments([{ type: 'text', value: body }], CODE_PATTERN, 'code');
  const withMentions = splitSegments(withCode, USER_TOKEN_PATTERN, 'mention');
  return splitSegments(withMentions, LINK_PATTERN, 'link').filter(({ value }) => value !== '');
}

/** Returns the start of `body` on one line. It never ends in part of a user token. */
export function createMessagePreview(body) {
  const line = body.replaceAll('`', '').replace(/\s+/g, ' ').trim();
  return truncateText(line, MAX_PREVIEW_LENGTH).replace(/<(@[\w-]*)?…$/, '…');
}
