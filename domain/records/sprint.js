import { object } from 'yup';

export const sprintType = {
  collectionName: 'sprints',
  permission: 'sprint.write',
  schema: object({}),
};
