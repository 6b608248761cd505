import { describeDaysLeft, describeSprintStart } from './sprintFormat.js';

test.each([
  ['2027-03-05', '4 days left'],
  ['2027-03-01', 'Last day'],
  ['2027-02-28', '1 day past its end'],
])('on March 1, the end date %s reads "%s"', (endDate, expectedText) => {
  expect(describeDaysLeft(endDate, '2027-03-01')).toBe(expectedText);
});

describe('describeSprintStart', () => {
  const sprint = {
    startDate: '2027-03-01',
    endDate: '2027-03-14',
    totalPoints: 20,
    donePoints: 0,
    itemCounts: { todo: 2 },
  };

  test('names the committed points', () => {
    expect(describeSprintStart(sprint, '2027-03-01')).toBe(
      'This commits 20 points. Later changes show as scope.',
    );
  });

  test('leaves out the items that are already done', () => {
    const partlyDoneSprint = { ...sprint, donePoints: 8, itemCounts: { todo: 1, done: 1 } };

    expect(describeSprintStart(partlyDoneSprint, '2027-03-01')).toBe(
      'This commits 12 points. Later changes show as scope. 1 item that is already done will leave the sprint.',
    );
  });

  test.each([
    ['2027-02-28', 'Its start date moves to today.'],
    ['2027-03-15', 'Its end date has already passed.'],
  ])('on %s, adds "%s"', (currentDate, expectedText) => {
    expect(describeSprintStart(sprint, currentDate)).toContain(expectedText);
  });
});
