import * as z from 'zod';
import { CHART_PERIODS, newNote } from '../../../rules/alerts.js';
import { choice, filter } from '../../../rules/fields.js';
import { onProjectRecord } from '../../services/access/rules.js';
import { readCounts } from '../../services/alerts/counts.js';
import { listEvents } from '../../services/alerts/events.js';
import { addNote, deleteNote, listHistory, readNote } from '../../services/alerts/history.js';
import { readResponseTimes, responseTimesView } from '../../services/alerts/responseTimes.js';
import { readTagSummary } from '../../services/alerts/tagSummary.js';
import { countView, eventView, historyView, tagSummaryView } from '../../services/alerts/views.js';
import { pageOf, wholeList } from '../../services/views.js';
import { pagedQuery } from '../plumbing/paging.js';

const mayRead = onProjectRecord('alerts', 'read');

const eventId = z.string().regex(/^\d{1,15}$/, 'around must be the id of an event');

export default [
  {
    route: 'GET /alerts/:id/events',
    summary: 'An alert’s raw events, newest first',
    access: mayRead,
    query: pagedQuery({ around: filter(eventId) }, 20),
    reply: pageOf(eventView),
    read: (ctx, call) => listEvents(ctx, call.id, call.query),
  },
  {
    route: 'GET /alerts/:id/response-times',
    summary: 'How long an alert took to acknowledge and to resolve',
    access: mayRead,
    reply: responseTimesView,
    read: (ctx, call) => readResponseTimes(ctx, call.id),
  },
  {
    route: 'GET /alerts/:id/counts',
    summary: 'An alert’s events per hour or per day',
    access: mayRead,
    query: z.object({ period: filter(choice('period', CHART_PERIODS)) }),
    reply: pageOf(countView),
    read: async (ctx, call) => wholeList(await readCounts(ctx, call, call.query.period)),
  },
  {
    route: 'GET /alerts/:id/tags',
    summary: 'The commonest tag values of an alert’s latest events',
    access: mayRead,
    reply: tagSummaryView,
    read: (ctx, call) => readTagSummary(ctx, call.id),
  },
  {
    route: 'GET /alerts/:id/history',
    summary: 'An alert’s history and notes, newest first',
    access: mayRead,
    query: pagedQuery({}, 20),
    reply: pageOf(historyView),
    read: (ctx, call) => listHistory(ctx, call.id, call.query),
  },
  {
    route: 'POST /alerts/:id/notes',
    summary: 'Add a note to an alert’s history',
    access: onProjectRecord('alerts', 'triage'),
    body: newNote,
    creates: 'alert_history',
    write: (tx, call) => addNote(tx, call, call.body),
    reply: historyView,
    read: (ctx, call) => readNote(ctx, call.id),
  },
  {
    route: 'DELETE /alert-notes/:id',
    summary: 'Delete your own note',
    access: onProjectRecord('alert_history', 'triage'),
    write: deleteNote,
  },
];
