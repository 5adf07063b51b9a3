import { randomUUID } from 'node:crypto';
import * as z from 'zod';
import { prepareEvent } from '../../sources/event.js';
import { readProject } from '../scope/projects.js';
import { readLastUpload, uploadView } from '../sourceMaps/uploads.js';
import { time } from '../views.js';
import { senderOf } from './keys.js';
import { listRefusals } from './refusals.js';

export const connectionView = z.object({
  publicUrl: z.string(),
  lastEventAt: time.nullable(),
  oldKeyUsedAt: time.nullable(),
  lastUpload: uploadView.nullable(),
  refusals: z.array(z.object({ reason: z.string(), count: z.number() })),
});

/** Where a project's sources should send, and how they have fared. */
export async function readConnection(ctx, projectId) {
  const { lastEventAt, oldKeyUsedAt } = await readProject(ctx, projectId);
  const refusals = await listRefusals(ctx, projectId);
  const lastUpload = await readLastUpload(ctx, projectId);
  return { publicUrl: ctx.settings.publicUrl, lastEventAt, oldKeyUsedAt, lastUpload, refusals };
}

/**
 * Sends an event down the same path as a source's. Each opens an alert of its own, so that every
 * test pushes. A repeat of `eventId` does not.
 */
export async function sendTestEvent(ctx, projectId, eventId = randomUUID()) {
  const sender = senderOf(await readProject(ctx, projectId));
  const draft = {
    title: 'Test event',
    message: 'This event was sent from the Connect screen. Nothing is broken, so resolve it.',
    environment: 'test',
    fingerprint: ['test event', eventId],
    eventId,
  };
  ctx.ingest.admit(sender);
  const event = prepareEvent(draft, { source: 'test', receivedAt: ctx.clock.now() });
  return { alertId: await ctx.ingest.submit(sender, event) };
}
