import { mapValues } from 'es-toolkit/object';
import * as z from 'zod';
import { onCallAt } from '../../../rules/onCall.js';
import { provenReachOf, skipsAll } from '../../../rules/push.js';
import { distinct } from '../delivery/outbox.js';
import { readMemberships, readRecipients } from '../delivery/recipients.js';
import { hasFeed } from '../rota/calendarFeed.js';
import { findRota, rotaView } from '../rota/records.js';
import { projectIdsInScope } from '../scope/projects.js';
import { time } from '../views.js';

export const onCallView = z.object({
  at: time,
  userId: z.string().nullable(),
  until: time.nullable(),
  rota: rotaView.nullable(),
  reach: z.record(z.string(), z.enum(['always', 'untried', 'whileOpen', 'never'])),
  hasCalendarFeed: z.boolean(),
});

/** Who is on call, with the rota and every member's reach, so that a device can tell later offline. */
export async function readOnCall(ctx, call, at = ctx.clock.now()) {
  const rota = await findRota(ctx, call.workspaceId);
  const hasCalendarFeed = await hasFeed(ctx, call);
  if (!rota) return { at, userId: null, until: null, rota: null, reach: {}, hasCalendarFeed };
  const memberships = await readMemberships(ctx, [call.workspaceId]);
  const members = await readRecipients(ctx, distinct(memberships, 'userId'));
  const projectIds = await projectIdsInScope(ctx, call.workspaceId);
  const reach = mapValues(members, ({ destinations, optOuts }) =>
    skipsAll(projectIds, distinct(optOuts, 'projectId')) ? 'never' : provenReachOf(destinations),
  );
  return { at, ...onCallAt(rota, at), rota, reach, hasCalendarFeed };
}
