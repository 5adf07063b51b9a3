import { alertMerge, alertSplit } from '../../../rules/merging.js';
import { onProjectRecord } from '../../services/access/rules.js';
import { explainGrouping, explanationView } from '../../services/alerts/explanation.js';
import { readAlert } from '../../services/alerts/records.js';
import { alertView } from '../../services/alerts/views.js';
import { splitPart } from '../../services/merging/keys.js';
import { mergeAlerts } from '../../services/merging/merge.js';

const changingAlert = {
  access: onProjectRecord('alerts', 'triage'),
  reply: alertView,
  read: (ctx, call) => readAlert(ctx, call.id),
};

export default [
  {
    route: 'GET /alerts/:id/grouping',
    summary: 'Why an alert’s events are together, and what was merged into it',
    access: onProjectRecord('alerts', 'read'),
    reply: explanationView,
    read: (ctx, call) => explainGrouping(ctx, call.id),
  },
  {
    route: 'POST /alerts/:id/merge',
    summary: 'Merge other alerts into this one',
    body: alertMerge,
    write: (tx, call) => mergeAlerts(tx, call, call.body),
    ...changingAlert,
  },
  {
    route: 'POST /alerts/:id/split',
    summary: 'Let later events of a merged part open their own alert again',
    body: alertSplit,
    write: (tx, call) => splitPart(tx, call, call.body),
    ...changingAlert,
  },
];
