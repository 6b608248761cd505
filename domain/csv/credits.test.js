import { parseSpendCsv } from './spendCsv.js';

function parseLines(lines, options) {
  return parseSpendCsv(lines.join('\n'), { currency: 'USD', locale: 'en-US', ...options });
}

function parseAmounts(lines, options) {
  return parseLines(lines, options).entries.map(({ amountMinor }) => amountMinor);
}

describe('separate debit and credit columns', () => {
  test.each(['Debit,Credit', 'Paid out,Paid in', 'Withdrawals ($),Deposits ($)', 'Débit,Crédit'])(
    'reads %s as spend and refunds',
    (headers) => {
      const lines = [`Date,${headers},Balance`, '2027-01-04,40,,960', '2027-01-05,,15,975'];

      expect(parseAmounts(lines)).toEqual([4000, -1500]);
    },
  );

  test.each([
    ['zeros on the unused side', '40,0.00', '0.00,15'],
    ['negative debits', '-40,', ',15'],
    ['negative credits', '40,', ',-15'],
  ])('reads %s', (description, debitCells, creditCells) => {
    const lines = ['Date,Debit,Credit', `2027-01-04,${debitCells}`, `2027-01-05,${creditCells}`];

    expect(parseAmounts(lines)).toEqual([4000, -1500]);
  });

  test('warns that credits count as refunds', () => {
    expect(parseLines(['Date,Debit,Credit', '2027-01-05,,15']).warnings).toEqual([
      { columnName: 'Credit', message: '1 row is money coming in, and counts as a refund.' },
    ]);
  });

  test.each([
    ['40,15', 'This row has both a debit and a credit.'],
    [',15k', '“15k” isn’t an amount.'],
  ])('rejects the cells %s under the credit column', (cells, message) => {
    expect(parseLines(['Date,Debit,Credit', `2027-01-05,${cells}`]).errors).toEqual([
      { rowNumber: 2, columnName: 'Credit', message },
    ]);
  });

  test('takes the decimal separator from either column', () => {
    const lines = ['Datum;Soll;Haben', '2027-01-04;1.234;', '2027-01-05;;9,50'];

    expect(parseAmounts(lines)).toEqual([123_400, -950]);
  });

  test('asks for the amount column when there is no header', () => {
    const { errors } = parseLines([
      '2027-01-04,Train,40,',
      '2027-01-05,Fee,,15',
      '2027-01-06,Tax,,5',
    ]);

    expect(errors).toMatchObject([{ optionName: 'columns.amountMinor' }]);
  });
});

describe('a direction column', () => {
  test.each([
    ['Debit', 'Credit'],
    ['DR', 'CR'],
    ['S', 'H'],
  ])('reads %s as spend and %s as a refund', (debitCell, creditCell) => {
    const lines = ['Date,Amount,Type', `2027-01-04,40,${debitCell}`, `2027-01-05,15,${creditCell}`];

    expect(parseAmounts(lines)).toEqual([4000, -1500]);
  });

  test('does not invert amounts that already have a sign', () => {
    const lines = ['Date,Amount,Type', '2027-01-04,-40,DEBIT', '2027-01-05,15,CREDIT'];

    expect(parseAmounts(lines)).toEqual([4000, -1500]);
  });

  test('is not taken as the note of a file without a header', () => {
    expect(parseLines(['2027-01-05,CR,Train,15']).entries).toEqual([
      { date: '2027-01-05', amountMinor: -1500, note: 'Train' },
    ]);
  });

  test('is not guessed from a column of card types', () => {
    expect(parseAmounts(['Date,Amount,Payment method', '2027-01-05,15,Credit'])).toEqual([1500]);
  });

  test('is ignored once the user unmaps it', () => {
    const lines = ['Date,Amount,Type', '2027-01-05,15,Credit'];

    expect(parseAmounts(lines, { columns: { direction: null } })).toEqual([1500]);
  });
});
