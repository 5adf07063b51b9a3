import * as z from 'zod';
import { CHANNEL_KINDS } from '../../../rules/push.js';
import { SEVERITIES } from '../../../rules/severity.js';
import { time } from '../views.js';

const optionalText = z.string().nullable();
const destinationKind = z.enum(['device', ...CHANNEL_KINDS]);

export const preferencesView = z.object({
  id: z.string(),
  userId: z.string(),
  minSeverity: z.enum(SEVERITIES),
  quietStart: optionalText,
  quietEnd: optionalText,
  timeZone: z.string(),
  reminders: z.boolean(),
  canSendEmail: z.boolean(),
  ntfyUrl: optionalText,
});

export const optOutsView = z.object({
  id: z.string(),
  skippedProjectIds: z.array(z.string()),
  skippedEnvironments: z.array(z.string()),
});

export const destinationView = z.object({
  id: z.string(),
  kind: destinationKind,
  name: z.string(),
  status: z.enum(['ready', 'failing', 'parked', 'unconfirmed']),
  isThisDevice: z.boolean(),
  createdAt: time,
  lastSuccessAt: time.nullable(),
  lastError: optionalText,
});

export const deviceMessageView = z.object({
  id: z.string(),
  kind: z.string(),
  title: z.string(),
  body: z.string(),
  severity: z.enum(SEVERITIES),
  count: z.number(),
  alertIds: z.array(z.string()),
  workspaceId: optionalText,
  url: z.string(),
  alert: z.object({ id: z.string(), title: z.string(), escalatedAt: z.string() }).optional(),
  replaces: z.string().optional(),
  removes: z.array(z.string()).optional(),
  deliveryIds: z.array(z.string()),
});

export const coverageView = z.object({
  projectId: z.string(),
  name: z.string(),
  reach: z.enum(['always', 'whileOpen', 'never']),
});

const loggedDeliveries = z.array(
  z.object({
    id: z.string(),
    kind: destinationKind.nullable(),
    deviceName: optionalText,
    state: z.enum(['waiting', 'held', 'sending', 'missed', 'sent', 'dropped', 'failed']),
    attempts: z.number(),
    sentAt: time.nullable(),
    error: optionalText,
  }),
);

/** Teammates read this, so it names kinds of channel and never their addresses. */
export const logEntryView = z.object({
  userId: z.string(),
  displayName: z.string(),
  cause: z.string(),
  state: z.enum(['sent', 'waiting', 'held', 'failed', 'skipped']),
  reason: optionalText,
  dueAt: time.nullable(),
  sentAt: time.nullable(),
  remindersSent: z.number(),
  deliveries: loggedDeliveries,
  earlier: z.array(z.object({ cause: optionalText, at: time, deliveries: loggedDeliveries })),
});
