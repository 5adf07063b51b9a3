import * as z from 'zod';
import { ALERT_STATUSES, MUTE_ENDS } from '../../../rules/alerts.js';
import { SEVERITIES } from '../../../rules/severity.js';
import { flag, storedJson, storedLines, time } from '../views.js';

const optionalText = z.string().nullable();

export const alertView = z.object({
  id: z.string(),
  workspaceId: z.string(),
  projectId: z.string(),
  fingerprint: z.string(),
  title: z.string(),
  message: z.string(),
  severity: z.enum(SEVERITIES),
  environment: z.string(),
  status: z.enum(ALERT_STATUSES),
  source: z.string(),
  component: optionalText,
  culprit: optionalText,
  places: storedLines,
  eventCount: z.number(),
  userCount: z.number(),
  firstSeen: time,
  lastSeen: time,
  firstRelease: optionalText,
  lastRelease: optionalText,
  regressedRelease: optionalText,
  escalatedAt: time,
  actedAt: time.nullable(),
  regressedAt: time.nullable(),
  reopenedAt: time.nullable(),
  resolvedAt: time.nullable(),
  mutedUntil: time.nullable(),
  muteEnd: z.enum(MUTE_ENDS).nullable(),
  muteReason: optionalText,
  inNextRelease: flag,
  oldReleaseEvents: z.number(),
  spikingSince: time.nullable(),
  spikeCount: z.number().nullable(),
  spikeUsual: z.number().nullable(),
  acknowledgedBy: optionalText,
  assigneeId: optionalText,
  linkedItemId: optionalText,
  version: z.number(),
});

/** A repeat of the call has no `outcome`. */
export const raisedAlertView = alertView.extend({
  outcome: z.enum(['opened', 'joined', 'unmuted', 'reopened']).optional(),
});

export const eventView = z.looseObject({ id: z.string(), alertId: z.string(), receivedAt: time });

/** `trend` is the events of each of the last 24 hours, oldest first. */
export const listedAlertView = alertView.extend({ trend: z.array(z.number()) });

export const historyView = z.object({
  id: z.string(),
  alertId: z.string(),
  kind: z.string(),
  actorId: optionalText,
  actorName: optionalText,
  details: storedJson,
  at: time,
});

export const countView = z.object({ start: time, day: z.string().optional(), count: z.number() });

const tagView = z.object({
  key: z.string(),
  distinct: z.number(),
  values: z.array(z.object({ value: z.string(), count: z.number() })),
});

/** `endpoint` and `customer` are read from wherever in an event its source puts them. */
export const tagSummaryView = z.object({
  sampled: z.number(),
  tags: z.array(tagView),
  endpoint: tagView.optional(),
  customer: tagView.optional(),
});
