/** Lower-cases and strips accents, so that `Zoé` matches `zoe`. */
export function normalizeText(text) {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** `1 day`, `1,200 days` */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${count.toLocaleString('en-US')} ${count === 1 ? singular : plural}`;
}

/** Stored text refers to a user by this token and never by name, so a name can change or be erased. */
export function formatUserToken(userId) {
  return `<@${userId}>`;
}

export const USER_TOKEN_PATTERN = /<@([\w-]{1,128})>/g;

export function replaceUserTokens(text, getName) {
  return text.replace(USER_TOKEN_PATTERN, (token, userId) => getName(userId));
}

/** Shortens `text` to `maxLength` code units, ellipsis included, without splitting a surrogate pair. */
export function truncateText(text, maxLength) {
  if (text.length <= maxLength) return text;
  return `${text.slice(0, maxLength - 1).replace(/[\uD800-\uDBFF]$/, '')}…`;
}
