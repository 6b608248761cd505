import { setTimeout as delay } from 'node:timers/promises';
import { seedBudget } from './budget.js';
import { seedBuilds } from './builds.js';
import { seedChangeRequests } from './changeRequests.js';
import { seedDesign } from './design.js';
import { seedDocs } from './docs.js';
import { seedInvites } from './invites.js';
import { seedMessages } from './messages.js';
import { DEMO_PROJECTS, seedProjects } from './projects.js';
import { seedQa } from './qa.js';
import { seedReports } from './reports.js';
import { seedRisks } from './risks.js';
import { createSeedContext } from './seedContext.js';
import { seedSprints } from './sprints.js';
import { seedTimeline } from './timeline.js';

const SEED_STEPS = [
  seedProjects,
  seedInvites,
  seedSprints,
  seedBudget,
  seedTimeline,
  seedRisks,
  seedBuilds,
  seedDocs,
  seedDesign,
  seedQa,
  seedChangeRequests,
  seedMessages,
  seedReports,
];

const TRIGGER_TIMEOUT_MS = 600_000;
const POLL_INTERVAL_MS = 500;

// The emulator runs triggers one at a time and in order, and the messages are seeded near the end.
async function waitForMessageTriggers(database) {
  const { docs } = await database.collectionGroup('messages').select().get();
  const conversationRefs = docs
    .map(({ ref }) => ref.parent.parent)
    .filter(({ id }) => id.startsWith('demo-'));
  const signal = AbortSignal.timeout(TRIGGER_TIMEOUT_MS);

  while (
    (await database.getAll(...conversationRefs)).some(
      (conversation) => !conversation.get('aggregatedAt'),
    )
  ) {
    await delay(POLL_INTERVAL_MS, null, { signal });
  }
}

/** Creates the demo data through the real function handlers, unless it already exists. */
export async function seedDemoData() {
  const context = createSeedContext();
  const markerRef = context.driver.database.doc('demo/seed');
  if ((await markerRef.get()).exists) return;

  console.log(
    `Creating ${Object.keys(DEMO_PROJECTS).length} demo projects, which takes about a minute`,
  );
  await markerRef.set({ createdAt: new Date() });
  for (const seedArea of SEED_STEPS) await seedArea(context);
  await waitForMessageTriggers(context.driver.database);
}
