import * as z from 'zod';
import { editOf } from './edits.js';
import { choice, clearable, id, line, paragraph, title } from './fields.js';
import { LENGTHS, MAX_LABELS } from './limits.js';
import { can } from './permissions.js';
import { plainDate } from './plainDate.js';
import { SEVERITIES } from './severity.js';
import { foldCase, oneLine } from './text.js';

export const ITEM_TYPES = ['bug', 'task'];

/** Most urgent first. */
export const PRIORITIES = ['P0', 'P1', 'P2', 'P3'];

/** In the order that an item passes through them. */
export const ITEM_STATUSES = ['todo', 'in_progress', 'in_review', 'done', 'closed'];

export const OPEN_ITEM_STATUSES = ['todo', 'in_progress', 'in_review'];

export const ITEM_SORTS = ['priority', 'updated', 'due'];

/** In a filter by assignee or release, asks for the items that have none. */
export const NONE = 'none';

export const isFinished = (status) => !OPEN_ITEM_STATUSES.includes(status);

export const isOpenItem = (item) => !item.cancelled && !isFinished(item.status);

/** The statuses that a move enters, in order. Empty if there is no such move. */
export function stepsBetween(from, to) {
  if (to === 'todo') return from === 'todo' ? [] : ['todo'];
  return ITEM_STATUSES.slice(ITEM_STATUSES.indexOf(from) + 1, ITEM_STATUSES.indexOf(to) + 1);
}

/** The statuses that an item may be given, its own included. */
export const reachableStatuses = (from) =>
  ITEM_STATUSES.filter((to) => to === from || stepsBetween(from, to).length > 0);

export const canDeleteItem = (item, { userId, role }) =>
  item.createdBy === userId || can(role, 'deleteAnyItem');

export const isSameLabel = (label, other) => foldCase(label) === foldCase(other);

/** Labels from text or a list, either with commas between them, in the first spelling of each. */
export function tidyLabels(labels) {
  const filled = [labels].flat().join(',').split(',').map(oneLine).filter(Boolean);
  const firstSpellings = new Map(filled.map((label) => [foldCase(label), label]).reverse());
  return [...new Set(filled.map((label) => firstSpellings.get(foldCase(label))))];
}

const isText = (value) => [value].flat().every((part) => typeof part === 'string');

const labels = z.preprocess(
  (value) => (isText(value ?? []) ? tidyLabels(value ?? []) : value),
  z
    .array(line('A label', LENGTHS.label), 'Labels must be a list of text')
    .max(MAX_LABELS, `An item can have at most ${MAX_LABELS} labels`),
);

const itemFields = {
  type: choice('Type', ITEM_TYPES),
  title,
  description: z.preprocess((value) => value ?? '', paragraph('Description', LENGTHS.description)),
  priority: choice('Priority', PRIORITIES),
  status: choice('Status', ITEM_STATUSES),
  cancelled: z.boolean('cancelled must be true or false'),
  assigneeId: clearable(id('Assignee')),
  releaseId: clearable(id('Release')),
  labels,
  dueDate: clearable(plainDate('Due date')),
  severity: clearable(choice('Severity', SEVERITIES)),
  stepsToReproduce: clearable(paragraph('Steps to reproduce', LENGTHS.description)),
  environment: clearable(line('Environment', LENGTHS.environment)),
  aiDrafted: z.boolean('aiDrafted must be true or false'),
};

/** What only a bug has, as a task has it. Steps are someone's writing, so a task keeps them. */
const NO_BUG_FIELDS = { severity: null, environment: null };

export const fitToType = (values, type = values.type) =>
  type === 'bug' ? values : { ...values, ...NO_BUG_FIELDS };

export const BLANK_ITEM = {
  type: 'bug',
  title: '',
  description: '',
  priority: 'P2',
  status: 'todo',
  cancelled: false,
  assigneeId: null,
  releaseId: null,
  labels: [],
  dueDate: null,
  stepsToReproduce: null,
  ...NO_BUG_FIELDS,
  aiDrafted: false,
};

export const wholeItem = z.object(itemFields);

export const newItem = wholeItem.partial().extend({
  id: id().optional(),
  title,
  alertId: clearable(id('alertId')),
  // The user's own date when they saved, so that neither their zone nor a late replay matters.
  savedOn: plainDate('savedOn').optional(),
});

export const itemEdit = editOf({ ...itemFields, projectId: id('Project') });

export const PAST_DUE_DATE = 'Due date cannot be in the past';

export const isPastDue = ({ dueDate }, today) => Boolean(dueDate) && dueDate < today;
