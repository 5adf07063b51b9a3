import * as z from 'zod';
import { draftRequest } from '../../../rules/ai.js';
import { signedIn } from '../../services/access/rules.js';
import { draftFromText } from '../../services/ai/drafts.js';
import { withinShare } from '../../services/ai/share.js';

const draftView = z.union([
  z.object({
    title: z.string(),
    description: z.string(),
    priority: z.string(),
    labels: z.array(z.string()),
  }),
  z.object({ title: z.string(), message: z.string(), severity: z.string() }),
  z.object({
    name: z.string(),
    customName: z.string().nullable(),
    value: z.number(),
    unit: z.string().nullable(),
    daysAgo: z.number(),
  }),
]);

export default [
  {
    route: 'POST /ai/draft',
    summary: 'Draft an item, an alert or a metric value from free text',
    access: signedIn,
    body: draftRequest,
    reply: draftView,
    read: (ctx, { userId, body }) => withinShare(ctx, userId, () => draftFromText(ctx, body)),
  },
];
