import * as z from 'zod';
import { editOf } from '../../../rules/edits.js';
import { choice, filter, id, searchText } from '../../../rules/fields.js';
import { manualPoint, METRIC_SOURCES, metricFields } from '../../../rules/metrics.js';
import { inProject, inWorkspace, onProjectRecord } from '../../services/access/rules.js';
import { listPoints } from '../../services/metrics/list.js';
import {
  addPoint,
  deletePoint,
  editPoint,
  pointView,
  readPoint,
} from '../../services/metrics/points.js';
import { pageOf } from '../../services/views.js';
import { pagedQuery } from '../plumbing/paging.js';

const thePoint = { reply: pointView, read: (ctx, call) => readPoint(ctx, call.id) };

const replacing = z.object({ replace: filter(z.stringbool('replace must be true or false')) });

export default [
  {
    route: 'GET /workspaces/:id/metrics',
    summary: 'List metric values, newest day first',
    access: inWorkspace('read'),
    query: pagedQuery({
      projectId: filter(id('projectId')),
      name: filter(metricFields.name),
      source: filter(choice('source', METRIC_SOURCES)),
      q: searchText,
    }),
    reply: pageOf(pointView),
    read: (ctx, { workspaceId, query }) => listPoints(ctx, workspaceId, query),
  },
  {
    route: 'POST /projects/:id/metrics',
    summary: 'Add a manual value, in place of any other for that metric and day',
    access: inProject('editWork'),
    query: replacing,
    body: manualPoint,
    creates: 'metric_points',
    write: (tx, call) => addPoint(tx, call, call.body),
    ...thePoint,
  },
  {
    route: 'GET /metrics/:id',
    summary: 'One metric value',
    access: onProjectRecord('metric_points', 'read'),
    ...thePoint,
  },
  {
    route: 'POST /metrics/:id',
    summary: 'Edit a manual value',
    access: onProjectRecord('metric_points', 'editWork'),
    query: replacing,
    body: editOf(metricFields),
    write: (tx, call) => editPoint(tx, call, call.body),
    ...thePoint,
  },
  {
    route: 'DELETE /metrics/:id',
    summary: 'Delete a metric value',
    access: onProjectRecord('metric_points', 'editWork'),
    write: (tx, call) => deletePoint(tx, call.id),
  },
];
