/** `nextStatus` is where one tap moves an item, and `actionLabel` names that tap. */
export const ITEM_STATUS_DETAILS = {
  todo: {
    label: 'To do',
    icon: 'ellipse-outline',
    tone: 'neutral',
    nextStatus: 'doing',
    actionLabel: 'Start',
  },
  doing: {
    label: 'Doing',
    icon: 'contrast',
    tone: 'warning',
    nextStatus: 'done',
    actionLabel: 'Finish',
  },
  done: {
    label: 'Done',
    icon: 'checkmark-circle',
    tone: 'success',
    nextStatus: 'todo',
    actionLabel: 'Reopen',
  },
};

export const BACKLOG_FILTER_DETAILS = {
  open: { label: 'Open' },
  mine: { label: 'Mine' },
  todo: { label: 'To do' },
  doing: { label: 'Doing' },
  done: { label: 'Done' },
  blocked: { label: 'Blocked' },
  unplanned: { label: 'No sprint' },
};

export const COMMON_ESTIMATES = [1, 2, 3, 5, 8, 13];
