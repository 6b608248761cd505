import { createRecord, updateRecord } from '../projectActions.js';
import { CHECKOUT_BACKLOG } from './checkoutBacklog.js';
import { DRIVER_BACKLOG, HELP_BACKLOG } from './otherBacklogs.js';
import { DEMO_PROJECTS } from './projects.js';
import { DEMO_USERS } from './users.js';

const SPRINT_DAYS = 14;
const { ana: manager } = DEMO_USERS;

/** Sprints follow each other from the project's start, unless one has a `startDay` of its own. */
function scheduleSprints(project, sprints) {
  return sprints.map((sprint, index) => {
    const { startDay = project.startDay + index * SPRINT_DAYS } = sprint;
    return {
      ...sprint,
      id: `demo-sprint-${index + 1}`,
      name: `Sprint ${index + 1}`,
      startDay,
      endDay: startDay + SPRINT_DAYS - 1,
      planningDay: Math.min(startDay - 1, -2),
    };
  });
}

/**
 * Creates a sprint's items. An item's `addedDay` and `doneDay` count from 1 within the sprint; a
 * `doneDay` past its end means that the item is carried over. Returns the completions to apply.
 */
async function createSprintItems({ actAs }, projectId, sprint, items) {
  const completions = [];
  for (const { assignee, addedDay, doneDay, ...fields } of items) {
    const createdDay = addedDay ? sprint.startDay + addedDay - 1 : sprint.planningDay;
    const id = await createRecord(actAs(manager, createdDay), projectId, 'backlogItems', {
      ...fields,
      assigneeId: assignee?.id,
      sprintId: sprint.id,
    });
    if (doneDay) completions.push({ id, assignee, day: sprint.startDay + doneDay - 1 });
  }
  return completions;
}

async function replaySprints(context, projectId, sprints) {
  const { actAs } = context;
  const completions = [];

  for (const [index, sprint] of sprints.entries()) {
    const { id: sprintId, startDay, endDay, items } = sprint;
    const committedItems = items.filter((item) => !item.addedDay);
    const addedItems = items.filter((item) => item.addedDay);

    completions.push(...(await createSprintItems(context, projectId, sprint, committedItems)));
    if (startDay > 0) continue;
    await actAs(manager, startDay).callFunction('startSprint', { projectId, sprintId });
    completions.push(...(await createSprintItems(context, projectId, sprint, addedItems)));

    const sprintCompletions = completions.filter(({ day }) => day >= startDay && day <= endDay);
    for (const { id, assignee, day } of sprintCompletions) {
      await updateRecord(actAs(assignee, day, -50), projectId, 'backlogItems', {
        id,
        status: 'done',
      });
    }
    if (endDay >= 0) continue;
    const targetSprintId = sprints[index + 1].id;
    await actAs(manager, endDay).callFunction('closeSprint', {
      projectId,
      sprintId,
      targetSprintId,
    });
  }
}

async function seedBacklog(context, project, backlog) {
  const { actAs, getDate } = context;
  const sprints = scheduleSprints(project, backlog.sprints);

  for (const { id, name, goal, startDay, endDay, planningDay } of sprints) {
    const fields = { id, name, goal, startDate: getDate(startDay), endDate: getDate(endDay) };
    await createRecord(actAs(manager, planningDay), project.id, 'sprints', fields);
  }
  for (const { assignee, ...fields } of backlog.unplannedItems) {
    await createRecord(actAs(manager, project.startDay - 1), project.id, 'backlogItems', {
      ...fields,
      assigneeId: assignee?.id,
    });
  }
  await replaySprints(context, project.id, sprints);
}

export async function seedSprints(context) {
  await seedBacklog(context, DEMO_PROJECTS.checkout, CHECKOUT_BACKLOG);
  await seedBacklog(context, DEMO_PROJECTS.driver, DRIVER_BACKLOG);
  await seedBacklog(context, DEMO_PROJECTS.help, HELP_BACKLOG);
}
