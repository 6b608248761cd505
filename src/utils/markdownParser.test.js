import { parseBlocks } from './markdownParser.js';

test('splits a long table into blocks of similar size', () => {
  const { blocks } = parseBlocks(`| Name |\n|-|\n${'| Row |\n'.repeat(70)}`);

  expect(blocks.map(({ children: [, body] }) => body.children.length)).toEqual([24, 24, 22]);
});
