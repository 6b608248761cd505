import { MARKDOWN_FORMATS } from './markdownFormats.js';

// « and » mark the selection.
function applyFormat(formatName, markedText) {
  const { text, selection } = MARKDOWN_FORMATS[formatName]({
    text: markedText.replace(/[«»]/g, ''),
    selection: { start: markedText.indexOf('«'), end: markedText.indexOf('»') - 1 },
  });
  const { start, end } = selection;
  return `${text.slice(0, start)}«${text.slice(start, end)}»${text.slice(end)}`;
}

test.each([
  ['bold', 'a «b» c', 'a **«b»** c'],
  ['bold', 'a **«b»** c', 'a «b» c'],
  ['bold', 'a« b »c', 'a **«b»** c'],
  ['bold', '«»', '**«»**'],
  ['code', '«ls»', '`«ls»`'],
  ['code', '«cd\nls»', '```\n«cd\nls»\n```'],
  ['link', '«guide»', '[«guide»](https://)'],
  ['heading', 'a\nSt«»eps\nb', 'a\n## Steps«»\nb'],
  ['list', '«a\nb»', '- a\n- b«»'],
  ['list', '«- a\n- b»', 'a\nb«»'],
  ['list', '- [ ] a«»', '- a«»'],
  ['heading', '# a«»', '## a«»'],
  ['task', '- a«»', '- [ ] a«»'],
  ['task', '«»\na', '- [ ] «»\na'],
])('%s turns %j into %j', (formatName, markedText, expected) => {
  expect(applyFormat(formatName, markedText)).toBe(expected);
});
