import { AppError } from './errors.js';

export const ROLES = ['manager', 'engineer', 'stakeholder'];
const CONTRIBUTORS = ['manager', 'engineer'];
const MANAGERS = ['manager'];

const ROLES_BY_PERMISSION = {
  'project.read': ROLES,
  'changeRequest.comment': ROLES,
  'directMessage.send': ROLES,

  'backlogItem.write': CONTRIBUTORS,
  'bug.write': CONTRIBUTORS,
  'buildRun.retry': CONTRIBUTORS,
  'changeRequest.propose': CONTRIBUTORS,
  'channel.post': CONTRIBUTORS,
  'channel.write': CONTRIBUTORS,
  'checklist.write': CONTRIBUTORS,
  'designItem.write': CONTRIBUTORS,
  'doc.write': CONTRIBUTORS,
  'risk.write': CONTRIBUTORS,

  'announcement.post': MANAGERS,
  'changeRequest.decide': MANAGERS,
  'import.run': MANAGERS,
  'member.manage': MANAGERS,
  'milestone.write': MANAGERS,
  'pipeline.write': MANAGERS,
  'project.write': MANAGERS,
  'record.deleteAny': MANAGERS,
  'reportNote.write': MANAGERS,
  'spend.write': MANAGERS,
  'sprint.write': MANAGERS,
};

export function hasPermission(role, permission) {
  return ROLES_BY_PERMISSION[permission].includes(role);
}

export function assertPermission(role, permission) {
  if (!hasPermission(role, permission)) {
    throw new AppError('permission-denied', `role ${role} lacks permission ${permission}`);
  }
}
