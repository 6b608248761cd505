import { findAnchorIndex, parseBlocks } from './markdownParser.js';

test.each([
  ['#roll-back-eu', 1],
  ['#r%C3%A9sum%C3%A9', 2],
  ['#unknown', -1],
])('resolves the anchor %s to block %i', (url, expectedIndex) => {
  const { blocks } = parseBlocks('Text\n\n## Roll back (EU)\n\n### Résumé');

  expect(findAnchorIndex(blocks, url)).toBe(expectedIndex);
});

test('splits a long table into blocks of similar size', () => {
  const { blocks } = parseBlocks(`| Name |\n|-|\n${'| Row |\n'.repeat(70)}`);

  expect(blocks.map(({ children: [, body] }) => body.children.length)).toEqual([24, 24, 22]);
});
