import { calculateAverageVelocity, findCurrentSprint, suggestNextSprint } from './sprints.js';

describe('calculateAverageVelocity', () => {
  test('rounds the mean of the completed points', () => {
    expect(calculateAverageVelocity([{ completedPoints: 20 }, { completedPoints: 25 }])).toBe(23);
  });

  test('is null before any sprint has closed', () => {
    expect(calculateAverageVelocity([])).toBeNull();
  });
});

describe('findCurrentSprint', () => {
  const [planned, active, closed] = ['planned', 'active', 'closed'].map((status) => ({ status }));

  test.each([
    ['active', [planned, active]],
    ['planned', [planned]],
    ['closed', []],
  ])('returns the %s sprint when the open sprints are %j', (expectedStatus, openSprints) => {
    expect(findCurrentSprint(openSprints, [closed]).status).toBe(expectedStatus);
  });
});

describe('suggestNextSprint', () => {
  const latestSprint = {
    name: 'Q1 Sprint 9',
    startDate: '2027-03-01',
    endDate: '2027-03-07',
    closedDate: null,
  };

  test('the first sprint lasts two weeks from today', () => {
    expect(suggestNextSprint(undefined, '2027-03-01')).toEqual({
      name: 'Sprint 1',
      startDate: '2027-03-01',
      endDate: '2027-03-14',
    });
  });

  test('continues the latest sprint’s number and duration', () => {
    expect(suggestNextSprint(latestSprint, '2027-03-03')).toEqual({
      name: 'Q1 Sprint 10',
      startDate: '2027-03-08',
      endDate: '2027-03-14',
    });
  });

  test('never starts in the past', () => {
    expect(suggestNextSprint(latestSprint, '2027-05-01').startDate).toBe('2027-05-01');
  });

  test('follows the closing day of a sprint that closed early', () => {
    expect(
      suggestNextSprint({ ...latestSprint, closedDate: '2027-03-03' }, '2027-03-03').startDate,
    ).toBe('2027-03-04');
  });

  test('suggests no name after one without a number', () => {
    expect(suggestNextSprint({ ...latestSprint, name: 'Polish' }, '2027-03-03').name).toBe('');
  });
});
