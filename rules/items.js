export const ITEM_TYPES = ['bug', 'task'];

/** Most urgent first. */
export const PRIORITIES = ['P0', 'P1', 'P2', 'P3'];

/** In the order that an item passes through them. */
export const ITEM_STATUSES = ['todo', 'in_progress', 'in_review', 'done', 'closed'];

export const OPEN_ITEM_STATUSES = ['todo', 'in_progress', 'in_review'];
