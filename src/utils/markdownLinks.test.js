import { findAnchorIndex } from './markdownLinks.js';

const HEADING_TEXTS = [
  null,
  'Roll back (EU)',
  'Résumé',
  'Steps',
  'Steps',
  'See [the guide](https://example.com)',
];

test.each([
  ['#roll-back-eu', 1],
  ['#r%C3%A9sum%C3%A9', 2],
  ['#steps', 3],
  ['#steps-1', 4],
  ['#see-the-guide', 5],
  ['#unknown', -1],
])('resolves the anchor %s to block %i', (url, expectedIndex) => {
  expect(findAnchorIndex(HEADING_TEXTS, url)).toBe(expectedIndex);
});
