import { DEMO_PROJECTS } from './projects.js';
import { DEMO_USERS } from './users.js';

export async function seedInvites({ actAs }) {
  await actAs(DEMO_USERS.ana, 0, -90).callFunction('createInvite', {
    projectId: DEMO_PROJECTS.checkout.id,
    role: 'engineer',
    maxUses: 3,
  });
}
