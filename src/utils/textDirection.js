const RIGHT_TO_LEFT_PATTERN = /[\u0590-\u08ff]/;
const LEFT_TO_RIGHT_MARK = '\u200e';

/** Keeps the parts of `name · 2h ago` in order when one is right-to-left. Other nodes pass through. */
export function isolateTextParts(text) {
  if (typeof text !== 'string' || !RIGHT_TO_LEFT_PATTERN.test(text)) return text;
  return text.replaceAll(' · ', `${LEFT_TO_RIGHT_MARK} · `);
}
