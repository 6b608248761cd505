import fc from 'fast-check';
import { buildNewItems, isChecklistComplete, parseItemLines } from './checklists.js';

describe('parseItemLines', () => {
  test('splits on any line ending and skips blank lines', () => {
    expect(parseItemLines(' Pay \r\n\nRefund\rShip\u2028退货\n ')).toEqual([
      'Pay',
      'Refund',
      'Ship',
      '退货',
    ]);
  });

  test.each(['- Pay', '* Pay', '• Pay', '12. Pay', '3) Pay', '- [ ] Pay', '  - [x] Pay', '[] Pay'])(
    'removes the marker of %j',
    (line) => {
      expect(parseItemLines(line)).toEqual(['Pay']);
    },
  );

  test.each(['3-D Secure', '2.1 upgrade', '-5% discount', '404 page', '[iOS] Pay'])(
    'keeps the start of %j',
    (line) => {
      expect(parseItemLines(line)).toEqual([line]);
    },
  );

  test('skips a line that holds only a marker', () => {
    expect(parseItemLines('-\n- [ ]\n1.')).toEqual([]);
  });

  test('returns only trimmed, non-empty, single-line texts', () => {
    const unit = fc.constantFrom('a', '1', '.', '-', '[', ']', ' ', '\t', '\r', '\n', '😀');
    const property = fc.property(fc.string({ unit, size: 'medium' }), (itemLines) => {
      expect(parseItemLines(itemLines).filter((text) => !/^\S(.*\S)?$/.test(text))).toEqual([]);
    });
    fc.assert(property, { seed: 5 });
  });
});

describe('buildNewItems', () => {
  test('positions new items after the last existing one', () => {
    expect(buildNewItems('Pay\nRefund', [{ position: 0 }, { position: 7 }])).toEqual([
      { text: 'Pay', position: 8 },
      { text: 'Refund', position: 9 },
    ]);
  });

  test('accepts 200 items', () => {
    expect(buildNewItems('Pay\n'.repeat(200))).toHaveLength(200);
  });

  test('counts existing items toward the limit', () => {
    expect(() => buildNewItems('Pay\n'.repeat(200), [{ position: 0 }])).toThrow(
      'checklistSize count 201 exceeds 200',
    );
  });

  test('names the item that is too long', () => {
    expect(() => buildNewItems(`Pay\n${'x'.repeat(301)}`)).toThrow(
      'Item 2 is too long. Use at most 300 characters.',
    );
  });
});

test.each([
  [0, 0, false],
  [1, 2, false],
  [2, 2, true],
])('isChecklistComplete with %i of %i checked is %s', (checkedCount, itemCount, expected) => {
  expect(isChecklistComplete({ checkedCount, itemCount })).toBe(expected);
});
