import fc from 'fast-check';
import { buildExcerpt, splitByMatches } from './searchHighlights.js';

function listMatches(text, query) {
  return splitByMatches(text, query)
    .filter(({ isMatch }) => isMatch)
    .map((segment) => segment.text);
}

describe('splitByMatches', () => {
  test('marks each word in its original spelling', () => {
    expect(listMatches('Zoé fixed the CAFÉ', 'cafe zoe')).toEqual(['Zoé', 'CAFÉ']);
  });

  test('stays aligned after text whose length changes when normalized', () => {
    expect(listMatches('한국어 e\u0301 timeout 끝', 'timeout')).toEqual(['timeout']);
  });

  test('treats pattern syntax in the query as text', () => {
    expect(listMatches('C++ (beta) CCC', 'c++ (beta')).toEqual(['C++', '(beta']);
  });

  test('returns segments that join to the original text', () => {
    const anyText = fc.string({ unit: 'binary' });

    fc.assert(
      fc.property(anyText, anyText, (prefix, query) => {
        const segments = splitByMatches(prefix + query, query);
        expect(segments.map(({ text }) => text).join('')).toBe(prefix + query);
      }),
      { seed: 1 },
    );
  });
});

describe('buildExcerpt', () => {
  test('starts at the line of the match', () => {
    expect(buildExcerpt('First line\nRestart the pod', 'pod')).toBe('Restart the pod');
  });

  test('starts at a word shortly before a match late in its line', () => {
    const body = 'When the queue has stopped draining for ten minutes, restart it';

    expect(buildExcerpt(body, 'restart')).toBe('…draining for ten minutes, restart it');
  });

  test('prefers the whole phrase to an earlier single word', () => {
    expect(buildExcerpt('Roll the dice\nThen roll back', 'roll back')).toBe('Then roll back');
  });

  test('omits Markdown markers', () => {
    const body =
      '## Steps\n- [ ] _Run_ `drain_all_now` **first**, see [the guide](https://example.com)';

    expect(buildExcerpt(body, 'steps')).toBe('Steps · Run drain_all_now first, see the guide');
  });

  test('separates list items', () => {
    expect(buildExcerpt('1. Drain\n2. Restart', 'drain')).toBe('Drain · Restart');
  });

  test('omits the separator after a block that ends in punctuation', () => {
    expect(buildExcerpt('1. Drain it.\n2. Restart it.', 'drain')).toBe('Drain it. Restart it.');
  });

  test('joins the lines of a paragraph', () => {
    expect(buildExcerpt('Drain the\nqueue', 'drain')).toBe('Drain the queue');
  });

  test('omits emphasis asterisks and keeps a multiplication sign', () => {
    expect(buildExcerpt('Wait *at most* 2 * 3 minutes', 'wait')).toBe('Wait at most 2 * 3 minutes');
  });

  test('truncates a long line without splitting an emoji', () => {
    expect(buildExcerpt(`Ship ${'🚀'.repeat(200)}`, 'ship')).toBe(`Ship ${'🚀'.repeat(97)}…`);
  });

  test('shows the start of a body without a match', () => {
    expect(buildExcerpt('First line', 'title')).toBe('First line');
  });
});
