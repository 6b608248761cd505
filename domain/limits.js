import { AppError } from './errors.js';

export const COUNT_LIMITS = {
  projectMembers: 200,
  userProjects: 50,
  backlogItems: 20_000,
  spend: 20_000,
  docs: 2_000,
  pipelines: 50,
  channels: 200,
  checklistSize: 200,
};

/** `count` is the total that the operation would produce. */
export function assertWithinLimit(limitName, count) {
  const limit = COUNT_LIMITS[limitName];
  if (count > limit) {
    throw new AppError('limit-exceeded', `${limitName} count ${count} exceeds ${limit}`, {
      limitName,
    });
  }
}
