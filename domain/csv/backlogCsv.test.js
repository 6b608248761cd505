import { parseBacklogCsv, SKIPPED_STATUS } from './backlogCsv.js';

const SAVED_CARDS = { title: 'Saved cards', points: 8, status: 'doing' };
const MEMBERS = [
  { userId: 'zoe', displayName: 'Zoé Test', email: 'ztest@example.com' },
  { userId: 'ana', displayName: 'Ana Ruiz', email: 'ana@example.com' },
  { userId: 'other-ana', displayName: 'Ana Ruiz', email: 'ana.r@example.com' },
];

describe('columns', () => {
  test.each([
    [
      'Jira',
      'Summary,Issue key,Status,Original Estimate,Custom field (Story Points)\nSaved cards,A-1,In Progress,144000,8.0',
    ],
    [
      'Jira in French',
      'Résumé,Clé de ticket,État,Champs personnalisés (Story point estimate)\nSaved cards,A-1,En cours,8',
    ],
    ['Linear', '"ID","Team","Title","Status","Estimate"\n"A-1","Pay","Saved cards","In Review",8'],
    [
      'GitHub Projects',
      'Title\tURL\tAssignees\tStatus\tEstimate\nSaved cards\thttps://example.com/7\t\tIn Progress\t8',
    ],
    ['Trello', 'Card ID,Card Name,List Name,Board Name,Points\n5f1,Saved cards,Doing,Pay,8'],
    [
      'Asana',
      'Task ID,Completed At,Name,Section/Column,Story Points\n1207,,Saved cards,In progress,8',
    ],
    ['Azure DevOps', 'ID,Work Item Type,Title,State,Effort\n"4","Task","Saved cards","Active","8"'],
  ])('reads the layout of %s', (toolName, text) => {
    expect(parseBacklogCsv(text)).toMatchObject({ items: [SAVED_CARDS], errors: [] });
  });

  test('asks for the title column when no header names it', () => {
    expect(parseBacklogCsv('What,Points\nSaved cards,8').errors).toEqual([
      { message: 'Which column holds the title?', optionName: 'columns.title' },
    ]);
  });

  test('uses the column that the user chose', () => {
    const { items } = parseBacklogCsv('Title,Epic\nSaved cards,Payments', {
      columns: { title: 1 },
    });

    expect(items[0].title).toBe('Payments');
  });

  test('keeps the first line of a list without a header', () => {
    const { items } = parseBacklogCsv('Saved cards\nRefunds', { columns: { title: 0 } });

    expect(items.map(({ title }) => title)).toEqual(['Saved cards', 'Refunds']);
  });

  test('sends only the fields that the file has', () => {
    expect(parseBacklogCsv('Title\nSaved cards').rows[0].fields).toStrictEqual({
      title: 'Saved cards',
    });
  });
});

describe('statuses', () => {
  test.each([
    ['Not started', 'todo'],
    ['unstarted', 'todo'],
    ['Selected for Development', 'todo'],
    ['Ready for QA', 'doing'],
    ['à tester', 'doing'],
    ['✅ DONE', 'done'],
    ['Terminé(e)', 'done'],
    ['Won’t do', 'done'],
  ])('reads %s as %s', (statusName, expectedStatus) => {
    expect(parseBacklogCsv(`Title,Status\nA,${statusName}`).items[0].status).toBe(expectedStatus);
  });

  test('warns of a status that it does not know', () => {
    expect(parseBacklogCsv('Title,Status\nA,Parked').warnings).toEqual([
      { rowNumber: 2, columnName: 'Status', message: '“Parked” counts as To do until you map it.' },
    ]);
  });

  test('leaves out the rows of a skipped status', () => {
    const statuses = { Canceled: SKIPPED_STATUS };

    expect(parseBacklogCsv('Title,Status\nA,Canceled\nB,Done', { statuses }).items).toMatchObject([
      { title: 'B' },
    ]);
  });

  test('takes a completion date as done', () => {
    expect(parseBacklogCsv('Name,Completed At\nA,4/19/16').items[0].status).toBe('done');
  });
});

describe('assignees', () => {
  test.each([
    ['zoe test', 'zoe'],
    ['ZTEST@example.com', 'zoe'],
    ['ztest', 'zoe'],
    ['Ana Ruiz <ana@example.com>', 'ana'],
    ['Ana Ruiz', undefined],
    ['A stranger', undefined],
    ['', null],
  ])('matches "%s" to %s', (cell, expectedId) => {
    const { items } = parseBacklogCsv(`Title,Assignee\nA,${cell}`, { members: MEMBERS });

    expect(items[0].assigneeId).toBe(expectedId);
  });
});

describe('problems', () => {
  test('imports the valid row of a semicolon file, and names the other’s row and column', () => {
    const text = '\uFEFFTitle;Estimate\r\n"Cards; saved\r\nfor later";3\r\nRefunds;abc\r\n';

    expect(parseBacklogCsv(text)).toMatchObject({
      items: [{ title: 'Cards; saved\nfor later', points: 3, status: 'todo' }],
      errors: [
        { rowNumber: 3, columnName: 'Estimate', message: '“abc” isn’t a number of points.' },
      ],
    });
  });

  test.each([
    [',3', 'The title is empty.'],
    ['A,101', 'Enter a whole number from 0 to 100.'],
    ['A,-1', 'Enter a whole number from 0 to 100.'],
  ])('rejects the row "%s"', (row, message) => {
    expect(parseBacklogCsv(`Title,Points\n${row}`)).toMatchObject({
      items: [],
      errors: [{ message }],
    });
  });

  test('rounds a fractional estimate up, with a warning', () => {
    expect(parseBacklogCsv('Title;Points\nA;0,5')).toMatchObject({
      items: [{ points: 1 }],
      warnings: [{ message: '“0,5” is rounded up.' }],
    });
  });

  test('shortens a long title, with a warning', () => {
    expect(parseBacklogCsv(`Title\n${'a'.repeat(301)}`)).toMatchObject({
      items: [{ title: `${'a'.repeat(299)}…` }],
      warnings: [{ message: 'Shortened to 300 characters.' }],
    });
  });

  test('warns of a character that was not valid UTF-8', () => {
    expect(parseBacklogCsv('Title\nCaf\uFFFD').warnings[0].message).toContain('CSV UTF-8');
  });
});

describe('row identity', () => {
  function listSourceKeys(text) {
    return parseBacklogCsv(text).rows.map(({ sourceKey }) => sourceKey);
  }

  test('follows the key through a change of title', () => {
    expect(listSourceKeys('Key,Title\nA-1,New')).toEqual(listSourceKeys('Key,Title\nA-1,Old'));
  });

  test.each([
    ['a row number', '1'],
    ['an id that a spreadsheet rounded', '7.18656E+14'],
  ])('uses the title in place of %s', (description, id) => {
    expect(listSourceKeys(`ID,Title\n${id},Refunds`)).toEqual(['1 title Refunds']);
  });

  test('keeps rows with the same title apart', () => {
    expect(listSourceKeys('Title\nMeet\nMeet')).toEqual(['1 title Meet', '2 title Meet']);
  });

  test('treats a copied row of an export as a new record', () => {
    const { rows } = parseBacklogCsv('Title,Milepost ID\nA,item-1\nB,item-1');

    expect(rows.map(({ recordId }) => recordId)).toEqual(['item-1', null]);
  });
});
