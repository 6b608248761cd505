import { AppError } from '../../../domain/errors.js';
import { backlogItemMutation } from '../backlog/backlogItemMutation.js';
import { spendMutation } from '../budget/spendMutation.js';
import { designItemMutation } from '../design/designItemMutation.js';
import { docMutation } from '../docs/docMutation.js';
import { bugMutation } from '../qa/bugMutation.js';
import { checklistItemMutation } from '../qa/checklistItemMutation.js';
import { checklistMutation } from '../qa/checklistMutation.js';
import { reportNoteMutation } from '../reports/reportNoteMutation.js';
import { riskMutation } from '../risks/riskMutation.js';
import { sprintMutation } from '../sprints/sprintMutation.js';
import { milestoneMutation } from '../timeline/milestoneMutation.js';

const MUTATION_DEFINITIONS = [
  backlogItemMutation,
  bugMutation,
  checklistMutation,
  checklistItemMutation,
  designItemMutation,
  docMutation,
  milestoneMutation,
  reportNoteMutation,
  riskMutation,
  spendMutation,
  sprintMutation,
];

export function getMutationDefinition(collectionName) {
  const definition = MUTATION_DEFINITIONS.find(
    ({ recordType }) => recordType.collectionName === collectionName,
  );
  if (!definition) {
    throw new AppError('invalid-argument', `collectionName ${collectionName} is not a record type`);
  }
  return definition;
}
