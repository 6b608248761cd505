import fc from 'fast-check';
import { hasMergeConflict, mergeDocBodies } from './docMerge.js';

test.each([
  ['both changed the text differently', 'theirs', 'ours', true],
  ['only they changed it', 'theirs', 'base', false],
  ['only we changed it', 'base', 'ours', false],
  ['both made the same change', 'same', 'same', false],
])('hasMergeConflict when %s', (description, theirs, ours, expected) => {
  expect(hasMergeConflict({ base: 'base', theirs, ours })).toBe(expected);
});

test('applies edits to separate lines together', () => {
  const result = mergeDocBodies({ base: 'a\nb\nc', theirs: 'a\nb\nC\nD', ours: 'b\nc' });

  expect(result).toEqual({ text: 'b\nC\nD', hasOverlap: false });
});

test('keeps two additions at the end, theirs first', () => {
  expect(mergeDocBodies({ base: 'a', theirs: 'a\nb', ours: 'a\nc' }).text).toBe('a\nb\nc');
});

test('marks both versions of a line that both changed', () => {
  const result = mergeDocBodies({ base: 'a\nb\nc', theirs: 'a\nX\nc', ours: 'a\nY\nc' });

  expect(result).toEqual({
    text: 'a\n\n**▼ Their version**\n\nX\n\n**▼ Your version**\n\nY\n\n**▲ End of both versions**\n\nc',
    hasOverlap: true,
  });
});

test('never loses a line that either person wrote', () => {
  const defineLines = (...ownLines) => fc.array(fc.constantFrom('a', 'b', '', ...ownLines));
  const listOwnLines = (lines, owner) => lines.filter((line) => line.startsWith(owner));

  fc.assert(
    fc.property(
      defineLines(),
      defineLines('their 1', 'their 2'),
      defineLines('our 1', 'our 2'),
      (baseLines, theirLines, ourLines) => {
        const [base, theirs, ours] = [baseLines, theirLines, ourLines].map((lines) =>
          lines.join('\n'),
        );
        const mergedLines = mergeDocBodies({ base, theirs, ours }).text.split('\n');

        expect(listOwnLines(mergedLines, 'their')).toEqual(listOwnLines(theirLines, 'their'));
        expect(listOwnLines(mergedLines, 'our')).toEqual(listOwnLines(ourLines, 'our'));
      },
    ),
    { seed: 1, numRuns: 500 },
  );
});
