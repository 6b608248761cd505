import { createRecord } from '../../dev/projectActions.js';
import { createServerTeam, fetchStoredFields } from '../support/serverTeam.js';

const NOTE = { periodId: 'week', text: 'On plan.' };

let team;
beforeAll(async () => {
  team = await createServerTeam();
});

test('a manager writes a report note', async () => {
  const noteId = await createRecord(team.manager, team.projectId, 'reportNotes', NOTE);

  expect(await fetchStoredFields(`projects/${team.projectId}/reportNotes/${noteId}`)).toMatchObject(
    NOTE,
  );
});

test.each(['engineer', 'stakeholder', 'outsider'])(
  'the %s cannot write a report note',
  async (actor) => {
    await expect(
      createRecord(team[actor], team.projectId, 'reportNotes', NOTE),
    ).rejects.toMatchObject({ code: 'permission-denied' });
  },
);
