// A format maps `{ text, selection: { start, end } }` to the same after the edit.

const LINE_PREFIX_PATTERN = /^(?:#{1,6} |[-*+] (?:\[[ xX]\] )?|\d+\. )?/;

function toggleDelimiters({ text, selection: { start, end } }, prefix, suffix = prefix) {
  const [before, selected, after] = [text.slice(0, start), text.slice(start, end), text.slice(end)];
  const isDelimited = before.endsWith(prefix) && after.startsWith(suffix);
  const offset = isDelimited ? -prefix.length : prefix.length;

  return {
    text: isDelimited
      ? before.slice(0, -prefix.length) + selected + after.slice(suffix.length)
      : before + prefix + selected + suffix + after,
    selection: { start: start + offset, end: end + offset },
  };
}

/** Excludes outer whitespace from the selection: Markdown does not read `**text **` as bold. */
function trimSelection({ text, selection }) {
  const selected = text.slice(selection.start, selection.end);
  const start = selection.end - selected.trimStart().length;
  return { text, selection: { start, end: start + selected.trim().length } };
}

/** Replaces the heading, list or task marker of each selected line, or removes it if it is `prefix`. */
function toggleLinePrefix({ text, selection: { start, end } }, prefix) {
  const rangeStart = text.slice(0, start).lastIndexOf('\n') + 1;
  const rangeEnd = `${text}\n`.indexOf('\n', end);
  const lines = text.slice(rangeStart, rangeEnd).split('\n');
  const hasPrefix = lines.every((line) => LINE_PREFIX_PATTERN.exec(line)[0] === prefix);
  const replacement = lines
    .map((line) => line.replace(LINE_PREFIX_PATTERN, hasPrefix ? '' : prefix))
    .join('\n');
  const caretIndex = rangeStart + replacement.length;

  return {
    text: text.slice(0, rangeStart) + replacement + text.slice(rangeEnd),
    selection: { start: caretIndex, end: caretIndex },
  };
}

function toggleCode(state) {
  const isMultiline = state.text.slice(state.selection.start, state.selection.end).includes('\n');
  return isMultiline ? toggleDelimiters(state, '```\n', '\n```') : toggleDelimiters(state, '`');
}

export const MARKDOWN_FORMATS = {
  heading: (state) => toggleLinePrefix(state, '## '),
  bold: (state) => toggleDelimiters(trimSelection(state), '**'),
  list: (state) => toggleLinePrefix(state, '- '),
  task: (state) => toggleLinePrefix(state, '- [ ] '),
  code: toggleCode,
  link: (state) => toggleDelimiters(trimSelection(state), '[', '](https://)'),
};
