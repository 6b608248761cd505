import { parseBacklogCsv } from './backlogCsv.js';

const EXPECTED_ITEMS = [
  { title: 'Cards, saved', points: 8, status: 'done' },
  { title: 'Refunds', points: 3, status: 'todo' },
];
const HEADER = 'Title,Points,Status';
const ROWS = '"Cards, saved",8,Done\nRefunds,3,To do';

function generateCsv(rowCount) {
  return `Title\n${'Item\n'.repeat(rowCount)}`;
}

test.each([
  ['semicolons', 'Title;Points;Status\nCards, saved;8;Done\nRefunds;3;To do'],
  ['tabs', 'Title\tPoints\tStatus\nCards, saved\t8\tDone\nRefunds\t3\tTo do'],
  [
    'a Markdown table',
    '|Title|Points|Status|\n|---|---|---|\n|Cards, saved|8|Done|\n|Refunds|3|To do|',
  ],
  ['a code fence', `\`\`\`csv\n${HEADER}\n${ROWS}\n\`\`\``],
  ['mixed line ends', `${HEADER}\r\n"Cards, saved",8,Done\rRefunds,3,To do\n`],
  ['another letter case', `TITLE,story_points, status \n${ROWS}`],
  [
    'full-width characters',
    'Title,Custom field（Story Points）,Status\n"Cards, saved",８,Ｄｏｎｅ\nRefunds,3,To do',
  ],
  ['spaces after separators', 'Points, Title, Status\n8, "Cards, saved", Done\n3, Refunds, To do'],
  ['title rows', `Summary\nExported by,Ana\n\n${HEADER}\n${ROWS}`],
  ['a separator hint', `sep=,\n${HEADER}\n${ROWS}`],
  ['empty rows', `${HEADER}\n,,\n"Cards, saved",8,Done\n\n \nRefunds,3,To do\n,,\n`],
  ['a repeated header', `${HEADER}\n"Cards, saved",8,Done\n\n${HEADER}\nRefunds,3,To do`],
  ['trailing separators', `${HEADER}\n"Cards, saved",8,Done,\nRefunds,3,To do,`],
  ['a total row', `${HEADER}\n${ROWS}\nTotal,11,`],
  ['a second table', `${HEADER}\n${ROWS}\n\nTeam\nName,Owner\nPay,Ana`],
])('reads a file with %s like the clean file', (description, text) => {
  const { items, errors } = parseBacklogCsv(text);

  expect({ items, errors }).toEqual({ items: EXPECTED_ITEMS, errors: [] });
});

test.each([
  ['a table', '|Name|Status|Owner|\n'.repeat(40).trim()],
  ['thousands of semicolons', 'a;'.repeat(3000)],
])('keeps the separator when a cell holds %s', (summary, description) => {
  expect(parseBacklogCsv(`Title,Description\nA,"${description}"`).items).toMatchObject([
    { description },
  ]);
});

test('counts title rows and empty rows in a row number', () => {
  expect(parseBacklogCsv(`Backlog\n\n${HEADER}\n\nA,abc,Done`).errors[0].rowNumber).toBe(5);
});

test('says where a second table starts', () => {
  expect(parseBacklogCsv(`${HEADER}\n${ROWS}\n\nName,Owner\nPay,Ana`).warnings).toEqual([
    { rowNumber: 5, message: 'Another table starts here. Only the first one is imported.' },
  ]);
});

test.each([
  ['an unquoted separator', 'Cards, saved,8,Done', /more cells/],
  [
    'an unclosed quotation mark',
    '"Cards,8,Done\nRefunds,3,To do',
    /quotation mark is out of place/,
  ],
])('rejects a row with %s', (description, rows, expectedMessage) => {
  expect(parseBacklogCsv(`${HEADER}\n${rows}`).errors).toEqual([
    { rowNumber: 2, message: expect.stringMatching(expectedMessage) },
  ]);
});

test('accepts 5,000 rows', () => {
  expect(parseBacklogCsv(generateCsv(5000)).items).toHaveLength(5000);
});

test.each([
  ['no content', ' \n', 'This file is empty.'],
  ['only a header', HEADER, 'a header but no rows'],
  ['binary content', 'PK\u0003\u0004\u0000', 'CSV UTF-8'],
  ['5,001 rows', generateCsv(5001), 'at most 5,000 rows'],
  ['more than 10 MB', 'a'.repeat(10 * 1024 * 1024 + 1), 'at most 10 MB'],
  ['2,001 columns', `Title${',Points'.repeat(2000)}\nA`, 'at most 2,000 columns'],
])('rejects a file with %s', (description, text, expectedMessage) => {
  expect(parseBacklogCsv(text)).toMatchObject({
    items: [],
    errors: [{ message: expect.stringContaining(expectedMessage) }],
  });
});
