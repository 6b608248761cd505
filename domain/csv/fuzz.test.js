import fc from 'fast-check';
import { backlogItemType } from '../records/backlogItem.js';
import { spendType } from '../records/spend.js';
import { parseBacklogCsv } from './backlogCsv.js';
import { parseSpendCsv } from './spendCsv.js';

const FUZZ_OPTIONS = { seed: 7, numRuns: Number(process.env.FUZZ_RUNS ?? 500) };
const PARSE_OPTIONS = { currency: 'EUR', locale: 'de-DE', currentDate: '2027-01-09' };
const INSERTIONS = [
  ...',;|\t\n\r"\'.-/(€$ 09\uFEFF\uD83D',
  'E+99',
  '__proto__',
  'constructor',
  'Total',
  'x'.repeat(600),
];

/** Generates copies of `text` in which some ranges are replaced. */
function defineMutatedText(text) {
  const edit = fc.record({
    index: fc.nat(text.length),
    deletedLength: fc.nat(6),
    insertion: fc.oneof(fc.constantFrom('', ...INSERTIONS), fc.string({ unit: 'binary' })),
  });
  const applyEdit = (current, { index, deletedLength, insertion }) =>
    current.slice(0, index) + insertion + current.slice(index + deletedLength);
  return fc.array(edit).map((edits) => edits.reduce(applyEdit, text));
}

describe.each([
  {
    name: 'backlog',
    parseCsv: parseBacklogCsv,
    schema: backlogItemType.schema,
    text: 'Key,Title,Points,Status,Assignee\nA-1,"Cards, saved",8,Done,Ana\nA-2,Refunds,0.5,Open,\n',
  },
  {
    name: 'spend',
    parseCsv: parseSpendCsv,
    schema: spendType.schema.shape({ category: spendType.schema.fields.category.default('Other') }),
    text: 'Date;Amount;Category;Note\n18.09.2026;-1.033,87 €;Hosting;"a;b"\n19.09.2026;-8,94;Travel;\n',
  },
])('a mutated $name file', ({ parseCsv, schema, text }) => {
  const mutatedText = fc.oneof(defineMutatedText(text), defineMutatedText(''));

  test('gives only rows that pass the record’s schema', () => {
    fc.assert(
      fc.property(mutatedText, (input) => {
        const { rows } = parseCsv(input, PARSE_OPTIONS);

        expect(
          rows.filter(({ fields }) => !schema.isValidSync(fields, { context: PARSE_OPTIONS })),
        ).toEqual([]);
      }),
      FUZZ_OPTIONS,
    );
  });

  test('gives a row or a message', () => {
    fc.assert(
      fc.property(mutatedText, (input) => {
        const { rows, errors, warnings } = parseCsv(input, PARSE_OPTIONS);

        expect([...rows, ...errors, ...warnings]).not.toEqual([]);
      }),
      FUZZ_OPTIONS,
    );
  });
});
