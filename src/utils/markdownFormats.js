// A format maps `{ text, selection: { start, end } }` to the same after the edit.

function toggleWrapper({ text, selection: { start, end } }, prefix, suffix = prefix) {
  const [before, selected, after] = [text.slice(0, start), text.slice(start, end), text.slice(end)];
  const isWrapped = before.endsWith(prefix) && after.startsWith(suffix);
  const offset = isWrapped ? -prefix.length : prefix.length;

  return {
    text: isWrapped
      ? before.slice(0, -prefix.length) + selected + after.slice(suffix.length)
      : before + prefix + selected + suffix + after,
    selection: { start: start + offset, end: end + offset },
  };
}

function toggleLinePrefix({ text, selection: { start, end } }, prefix) {
  const rangeStart = text.slice(0, start).lastIndexOf('\n') + 1;
  const rangeEnd = `${text}\n`.indexOf('\n', end);
  const lines = text.slice(rangeStart, rangeEnd).split('\n');
  const hasPrefix = lines.every((line) => line.startsWith(prefix));
  const replacement = lines
    .map((line) => (hasPrefix ? line.slice(prefix.length) : prefix + line))
    .join('\n');
  const caretIndex = rangeStart + replacement.length;

  return {
    text: text.slice(0, rangeStart) + replacement + text.slice(rangeEnd),
    selection: { start: caretIndex, end: caretIndex },
  };
}

function toggleCode(state) {
  const isMultiline = state.text.slice(state.selection.start, state.selection.end).includes('\n');
  return isMultiline ? toggleWrapper(state, '```\n', '\n```') : toggleWrapper(state, '`');
}

export const MARKDOWN_FORMATS = {
  heading: (state) => toggleLinePrefix(state, '## '),
  bold: (state) => toggleWrapper(state, '**'),
  list: (state) => toggleLinePrefix(state, '- '),
  task: (state) => toggleLinePrefix(state, '- [ ] '),
  code: toggleCode,
  link: (state) => toggleWrapper(state, '[', '](https://)'),
};
