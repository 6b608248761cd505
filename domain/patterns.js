/** Returns RegExp source that matches `text` literally. */
export function escapePattern(text) {
  return text.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');
}
