import { normalizeLabel } from './headers.js';

// Tested in order against normalized labels. Cancelled work counts as done, as it does in Jira.
const STATUS_PATTERNS = [
  [
    'todo',
    /^(todo|open|reopened|new|not|un(started|scheduled)|incomplete|afaire|offen|zuerledigen|porhacer|pendiente)/,
  ],
  [
    'done',
    /^(done|closed|complete|resolved|accepted|released|shipped|deployed|merged|fixed|finished|cancel|wont|duplicate|removed|termine|ferme|erledigt|fertig|hecho|finalizad)/,
  ],
  [
    'doing',
    /progress|doing|review|test|qa|started|active|wip|indev|committed|delivered|blocked|encours|inarbeit|encurso/,
  ],
  [
    'todo',
    /backlog|triage|icebox|planned|proposed|approved|ready|selected|idea|next|later|pending/,
  ],
];

/** Returns the status that another tool's status name stands for, or undefined. */
export function guessStatus(statusName) {
  const label = normalizeLabel(statusName);
  return STATUS_PATTERNS.find(([, pattern]) => pattern.test(label))?.[0];
}

/**
 * Returns `guessAssignee(cell)`, which gives the id of the only member with that name, e-mail
 * address or user name, or undefined. Of several people in a cell, the first member counts.
 */
export function createAssigneeGuesser(members) {
  const userIdsByName = new Map();
  for (const { userId, displayName, email = '' } of members) {
    const names = [displayName, email, email.split('@')[0]].map(normalizeLabel).filter(Boolean);
    for (const name of new Set(names)) {
      userIdsByName.set(name, [...(userIdsByName.get(name) ?? []), userId]);
    }
  }

  return function guessAssignee(cell) {
    return [cell, ...cell.split(/[,;<>]/)]
      .map((name) => userIdsByName.get(normalizeLabel(name)))
      .find((userIds) => userIds?.length === 1)?.[0];
  };
}
