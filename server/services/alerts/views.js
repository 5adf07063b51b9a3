import * as z from 'zod';
import { ALERT_STATUSES } from '../../../rules/alerts.js';
import { SEVERITIES } from '../../../rules/severity.js';
import { time } from '../views.js';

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
  eventCount: z.number(),
  firstSeen: time,
  lastSeen: time,
  firstRelease: optionalText,
  lastRelease: optionalText,
  escalatedAt: time,
  regressedAt: time.nullable(),
  resolvedAt: time.nullable(),
  mutedUntil: time.nullable(),
  acknowledgedBy: optionalText,
  assigneeId: optionalText,
  linkedItemId: optionalText,
  version: z.number(),
});

export const eventView = z.looseObject({ id: z.string(), alertId: z.string(), receivedAt: time });
