import { lazy, object, string } from 'yup';

const successorIdSchema = string().nullable().min(1, 'Choose what happens to this project.');

/** Maps the id of each solely managed project to its next manager's id, or to null to delete it. */
export const successorIdsSchema = lazy((successorIds) => {
  const projectIds = Object.keys(successorIds ?? {});
  return object(Object.fromEntries(projectIds.map((id) => [id, successorIdSchema]))).default({});
});
