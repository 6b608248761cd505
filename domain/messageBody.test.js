import fc from 'fast-check';
import { createMessagePreview, parseMessageBody } from './messageBody.js';

function listLinks(body) {
  return parseMessageBody(body)
    .filter(({ type }) => type === 'link')
    .map(({ value }) => value);
}

describe('parseMessageBody', () => {
  test('separates mentions, code and links from text', () => {
    expect(parseMessageBody('<@ana> run `npm ci` https://example.com')).toEqual([
      { type: 'mention', value: 'ana' },
      { type: 'text', value: ' run ' },
      { type: 'code', value: 'npm ci' },
      { type: 'text', value: ' ' },
      { type: 'link', value: 'https://example.com' },
    ]);
  });

  test.each([
    ['See https://example.com/a.', 'https://example.com/a'],
    ['(https://example.com/a)', 'https://example.com/a'],
    ['https://example.com/Tax_(EU)', 'https://example.com/Tax_(EU)'],
    ['https://example.com/?a=1&b=2#c, then', 'https://example.com/?a=1&b=2#c'],
  ])('finds the end of the link in %s', (body, expectedLink) => {
    expect(listLinks(body)).toEqual([expectedLink]);
  });

  test.each(['javascript:alert(1)', 'file:///etc/hosts', '`https://example.com`'])(
    'makes no link of %s',
    (body) => {
      expect(listLinks(body)).toEqual([]);
    },
  );

  test('loses no character of any body', () => {
    const formatSegment = ({ type, value }) =>
      ({ code: `\`${value}\``, mention: `<@${value}>` })[type] ?? value;
    const partArbitrary = fc.oneof(
      fc.string({ unit: 'binary', maxLength: 3 }),
      fc.constantFrom('`', '<@', 'ana', '>', 'https://', '(', ')', '.', ' '),
    );
    fc.assert(
      fc.property(fc.array(partArbitrary, { maxLength: 400, size: 'max' }), (parts) => {
        expect(parseMessageBody(parts.join('')).map(formatSegment).join('')).toBe(parts.join(''));
      }),
      { seed: 4, numRuns: 200 },
    );
  });
});

describe('createMessagePreview', () => {
  test('joins lines', () => {
    expect(createMessagePreview('One\n\n  two')).toBe('One two');
  });

  test('drops a user token that the limit would cut', () => {
    expect(createMessagePreview(`${'a'.repeat(195)}<@long-user-id>`)).toBe(`${'a'.repeat(195)}…`);
  });
});
