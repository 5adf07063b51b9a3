export const PRIORITY_LOOKS = {
  P0: { label: 'P0', icon: 'flame', tone: 'rose' },
  P1: { label: 'P1', icon: 'arrow-up', tone: 'orange' },
  P2: { label: 'P2', icon: 'remove', tone: 'amber' },
  P3: { label: 'P3', icon: 'arrow-down', tone: 'sky' },
};

export const ITEM_STATUS_LOOKS = {
  todo: { label: 'To do', icon: 'ellipse-outline', tone: 'grey' },
  in_progress: { label: 'In progress', icon: 'time', tone: 'blue' },
  in_review: { label: 'In review', icon: 'search', tone: 'violet' },
  done: { label: 'Done', icon: 'checkmark-circle', tone: 'green' },
  closed: { label: 'Closed', icon: 'lock-closed', tone: 'grey' },
};

export const CANCELLED_LOOK = { label: 'Cancelled', icon: 'ban', tone: 'grey' };

export const ITEM_TYPE_LOOKS = {
  bug: { label: 'Bug', icon: 'bug', tone: 'grey' },
  task: { label: 'Task', icon: 'checkbox', tone: 'grey' },
};

export const ITEM_SORT_LOOKS = {
  priority: { label: 'Priority', icon: 'flame-outline' },
  updated: { label: 'Last updated', icon: 'time-outline' },
  due: { label: 'Due date', icon: 'calendar-outline' },
};

export const RELEASE_STATE_LOOKS = {
  planned: { label: 'Planned', icon: 'calendar', tone: 'grey' },
  in_progress: { label: 'In progress', icon: 'time', tone: 'blue' },
  released: { label: 'Released', icon: 'rocket', tone: 'green' },
  cancelled: CANCELLED_LOOK,
};
