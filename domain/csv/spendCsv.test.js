import { parseSpendCsv } from './spendCsv.js';

const OPTIONS = { currency: 'USD', locale: 'en-US' };

function parseDates(cells, options) {
  return parseSpendCsv(`Date;Amount\n${cells.map((cell) => `${cell};1`).join('\n')}`, {
    ...OPTIONS,
    ...options,
  });
}

function parseAmounts(cells, options) {
  const rows = cells.map((cell) => `2027-01-05;${cell}`).join('\n');
  return parseSpendCsv(`Date;Amount\n${rows}`, { ...OPTIONS, ...options });
}

function listAmounts({ entries }) {
  return entries.map(({ amountMinor }) => amountMinor);
}

describe('dates', () => {
  test.each([
    '2027-01-15',
    '2027/1/15',
    '20270115',
    '2027-01-15T23:30:00-08:00',
    '15.01.27',
    '1/15/2027 9:05 AM',
    '15-Jan-27',
    '15th January 2027',
    'Friday, JANUARY 15, 2027',
  ])('reads %s', (cell) => {
    expect(parseDates([cell]).entries[0].date).toBe('2027-01-15');
  });

  test('takes the order of day and month from another row', () => {
    expect(parseDates(['01/02/2026', '13/02/2026']).entries[0].date).toBe('2026-02-01');
  });

  test.each([
    ['no row proves it', ['01/02/2026']],
    ['rows disagree', ['01/02/2026', '13/02/2026', '02/13/2026']],
  ])('asks for the order when %s', (description, cells) => {
    expect(parseDates(cells)).toMatchObject({
      entries: [],
      errors: [{ optionName: 'dateOrder', message: expect.stringContaining('“01/02/2026”') }],
    });
  });

  test('uses the order that the user chose', () => {
    expect(parseDates(['01/02/2026'], { dateOrder: 'monthFirst' }).entries[0].date).toBe(
      '2026-01-02',
    );
  });

  test.each([
    ['2026-02-30', '“2026-02-30” isn’t a date like 2027-01-31.'],
    ['2027-01-10', 'The date can’t be in the future.'],
  ])('rejects %s', (cell, message) => {
    expect(parseDates([cell], { currentDate: '2027-01-09' }).errors).toEqual([
      { rowNumber: 2, columnName: 'Date', message },
    ]);
  });
});

describe('amounts', () => {
  test.each([
    ['1,234.56', 123_456],
    ['1.234,56', 123_456],
    ['1 234,56 $', 123_456],
    ['USD 1’234.56', 123_456],
    ['14,99', 1499],
    ['1,234', 123_400],
    ['1.234.567', 123_456_700],
    ['1.0050', 101],
    ['1.2E+04', 1_200_000],
  ])('reads %s', (cell, expectedMinor) => {
    expect(listAmounts(parseAmounts([cell]))).toEqual([expectedMinor]);
  });

  test.each(['-5', '−$5.00', '(5.00)', '5-'])('reads %s as a refund', (cell) => {
    expect(listAmounts(parseAmounts(['10', cell]))).toEqual([1000, -500]);
  });

  test.each(['1,2,3', 'about 5', '5k', 'NULL'])('rejects %s', (cell) => {
    expect(parseAmounts([cell]).errors[0].message).toBe(`“${cell}” isn’t an amount.`);
  });

  test('takes the decimal separator from another row', () => {
    expect(listAmounts(parseAmounts(['1.234', '9,50']))).toEqual([123_400, 950]);
  });

  test('asks for the decimal separator when nothing settles it', () => {
    expect(parseAmounts(['1.234'])).toMatchObject({
      entries: [],
      errors: [{ optionName: 'decimalSeparator' }],
    });
  });

  test('reads mostly negative amounts as spend, and the others as refunds', () => {
    expect(listAmounts(parseAmounts(['-10', '-20', '5']))).toEqual([1000, 2000, -500]);
  });

  test('keeps negative amounts as refunds when the user says so', () => {
    expect(listAmounts(parseAmounts(['-10'], { spendSign: 'positive' }))).toEqual([-1000]);
  });

  test('stores no row that rounds to zero, and says so', () => {
    expect(parseAmounts(['0.0000008', '3'])).toMatchObject({
      rows: [{ fields: { amountMinor: 300 } }],
      warnings: [{ message: 'Left out: 1 row where the amount rounds to $0.00.' }],
    });
  });
});

test.each([
  ['the cell', 'Date,Amount\n2027-01-05,5 €', 'Amount'],
  ['a currency column', 'Date,Amount,Currency\n2027-01-05,5,EUR', 'Currency'],
  ['the header', 'Date,Amount (EUR)\n2027-01-05,5', 'Amount (EUR)'],
])('reports another currency that is named in %s', (description, text, columnName) => {
  expect(parseSpendCsv(text, OPTIONS)).toMatchObject({
    entries: [],
    errors: [{ rowNumber: 2, columnName, message: expect.stringContaining('doesn’t convert') }],
  });
});

describe('layouts', () => {
  test('reads a statement without a header', () => {
    const text = '18.09.2026;"Hosting, Sept";-33,87;EUR;;\n19.09.2026;Train;-8,94;EUR;;';

    expect(parseSpendCsv(text, { currency: 'EUR', locale: 'de-AT' }).entries).toEqual([
      { date: '2026-09-18', amountMinor: 3387, note: 'Hosting, Sept' },
      { date: '2026-09-19', amountMinor: 894, note: 'Train' },
    ]);
  });

  test('warns that it uses the first of two unnamed date columns', () => {
    expect(parseSpendCsv('2026-09-18,Train,2026-09-16,8.94', OPTIONS).warnings).toEqual([
      { columnName: 'Column 1', message: expect.stringContaining('“Column 3” also holds dates') },
    ]);
  });

  test.each([
    ['the user chose one', '2026-09-18,Train,2026-09-16,8.94', { date: 2 }],
    ['the header names one', 'Date,Cleared,Amount\n2026-09-16,2026-09-18,8.94', {}],
  ])('does not warn of two date columns when %s', (description, text, columns) => {
    expect(parseSpendCsv(text, { ...OPTIONS, columns })).toMatchObject({
      entries: [{ date: '2026-09-16' }],
      warnings: [],
    });
  });

  test('reads a cloud bill with its total on top and its dates under another header', () => {
    const text = 'Service,S3($),Total costs($)\nService total,1.5,6.3435\n2026-02-10,1.5,6.3435';

    expect(parseSpendCsv(text, OPTIONS).entries).toEqual([
      { date: '2026-02-10', amountMinor: 634 },
    ]);
  });

  test('asks which of several unnamed columns of numbers is the amount', () => {
    expect(parseSpendCsv('2026-09-18,-33.87,966.13', OPTIONS).errors[0].optionName).toBe(
      'columns.amountMinor',
    );
  });

  test('rejects a row that an unquoted thousands separator shifts into an empty last column', () => {
    const text = 'Date,Amount,Category,Note\n2026-09-18,1,250.50,Hosting,\n2026-09-19,5,Travel,';

    expect(parseSpendCsv(text, OPTIONS).errors).toEqual([
      { rowNumber: 2, message: expect.stringContaining('more cells') },
    ]);
  });

  test('warns of a total row that has a date', () => {
    const { warnings } = parseSpendCsv(
      'Date,Note,Amount\n2026-09-18,Train,5\n2026-09-30,Total,5',
      OPTIONS,
    );

    expect(warnings).toEqual([
      { rowNumber: 3, message: expect.stringContaining('looks like a total') },
    ]);
  });
});
