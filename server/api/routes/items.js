import * as z from 'zod';
import { choice, filter, filterList, id, searchText } from '../../../rules/fields.js';
import {
  ITEM_SORTS,
  ITEM_STATUSES,
  ITEM_TYPES,
  itemEdit,
  newItem,
  NONE,
  PRIORITIES,
} from '../../../rules/items.js';
import { inProject, inWorkspace, onProjectRecord } from '../../services/access/rules.js';
import { createItem, deleteItem, editItem } from '../../services/items/changes.js';
import { listItemHistory } from '../../services/items/history.js';
import { listLabels } from '../../services/items/labels.js';
import { listItems } from '../../services/items/list.js';
import { readItem } from '../../services/items/records.js';
import { itemEventView, itemView } from '../../services/items/views.js';
import { projectIdsInScope } from '../../services/scope/projects.js';
import { pageOf, time, wholeList } from '../../services/views.js';
import { pagedQuery } from '../plumbing/paging.js';

const theItem = { reply: itemView, read: (ctx, call) => readItem(ctx, call.id) };

const projectId = filter(id('projectId'));

const idOrNone = (name) =>
  filter(z.union([z.literal(NONE), id(name)], `${name} must be a UUID or ${NONE}`));

export default [
  {
    route: 'GET /workspaces/:id/items',
    summary: 'List bugs and tasks',
    access: inWorkspace('read'),
    query: pagedQuery({
      type: filter(choice('type', ITEM_TYPES)),
      status: filterList(choice('status', ITEM_STATUSES)),
      priority: filterList(choice('priority', PRIORITIES)),
      projectId,
      assigneeId: idOrNone('assigneeId'),
      releaseId: idOrNone('releaseId'),
      label: searchText,
      q: searchText,
      sort: filter(choice('sort', ITEM_SORTS)),
    }),
    reply: pageOf(itemView, { total: z.number().optional() }),
    read: (ctx, { workspaceId, query }) => listItems(ctx, workspaceId, query),
  },
  {
    route: 'GET /workspaces/:id/labels',
    summary: 'The labels in use, most used first',
    access: inWorkspace('read'),
    query: z.object({ projectId }),
    reply: pageOf(z.object({ label: z.string(), itemCount: z.number() })),
    read: async (ctx, { workspaceId, query }) =>
      wholeList(await listLabels(ctx, await projectIdsInScope(ctx, workspaceId, query.projectId))),
  },
  {
    route: 'POST /projects/:id/items',
    summary: 'Create a bug or a task, linked to an alert if it names one',
    access: inProject('editWork'),
    body: newItem,
    creates: 'items',
    write: (tx, call) => createItem(tx, call, call.body),
    ...theItem,
  },
  {
    route: 'GET /items/:id',
    summary: 'One bug or task',
    access: onProjectRecord('items', 'read'),
    ...theItem,
  },
  {
    route: 'POST /items/:id',
    summary: 'Change some of an item’s fields',
    access: onProjectRecord('items', 'editWork'),
    body: itemEdit,
    write: (tx, call) => editItem(tx, call, call.body),
    ...theItem,
  },
  {
    route: 'DELETE /items/:id',
    summary: 'Delete an item with its comments and history',
    access: onProjectRecord('items', 'editWork'),
    query: z.object({ seenUpdatedAt: filter(time) }),
    write: deleteItem,
  },
  {
    route: 'GET /items/:id/history',
    summary: 'The changes to an item, newest first',
    access: onProjectRecord('items', 'read'),
    query: pagedQuery(),
    reply: pageOf(itemEventView),
    read: (ctx, call) => listItemHistory(ctx, call.id, call.query),
  },
];
