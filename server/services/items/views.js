import * as z from 'zod';
import { ITEM_STATUSES, ITEM_TYPES, PRIORITIES } from '../../../rules/items.js';
import { SEVERITIES } from '../../../rules/severity.js';
import { flag, time } from '../views.js';

const optionalText = z.string().nullable();

export const itemView = z.object({
  id: z.string(),
  workspaceId: z.string(),
  projectId: z.string(),
  type: z.enum(ITEM_TYPES),
  title: z.string(),
  description: z.string(),
  priority: z.enum(PRIORITIES),
  status: z.enum(ITEM_STATUSES),
  cancelled: flag,
  severity: z.enum(SEVERITIES).nullable(),
  stepsToReproduce: optionalText,
  environment: optionalText,
  assigneeId: optionalText,
  releaseId: optionalText,
  alertId: optionalText,
  labels: z.array(z.string()),
  dueDate: optionalText,
  createdBy: optionalText,
  createdAt: time,
  updatedAt: time,
  resolvedAt: time.nullable(),
  aiDrafted: flag,
  version: z.number(),
});

export const itemEventView = z.object({
  id: z.string(),
  itemId: z.string(),
  actorId: optionalText,
  actorName: z.string(),
  field: z.string(),
  oldValue: optionalText,
  newValue: optionalText,
  at: time,
});
