import { randomUUID } from 'node:crypto';
import { shiftsBetween } from '../../../rules/onCall.js';
import { ROTA } from '../../../rules/rota.js';
import { HOUR, SECOND } from '../../../rules/time.js';
import { notFound } from '../../core/errors.js';
import { rooms } from '../../core/rooms.js';
import { newToken, sha256 } from '../../core/tokens.js';
import { lockWorkspace } from '../scope/locks.js';
import { assertMembers } from './changes.js';
import { findRota } from './records.js';

const feeds = (db) => db.selectFrom('calendar_feeds');

export const hasFeed = async ({ db }, { workspaceId, userId }) =>
  Boolean(
    await feeds(db)
      .select('id')
      .where((eb) => eb.and({ workspaceId, userId }))
      .executeTakeFirst(),
  );

export async function revokeFeed(tx, { workspaceId, userId }) {
  await tx.db
    .deleteFrom('calendar_feeds')
    .where((eb) => eb.and({ workspaceId, userId }))
    .execute();
  tx.publish(rooms.user(userId), 'rota:changed', { workspaceId });
}

/** Gives a member a new address for their shifts, which ends any earlier one. */
export async function renewFeed(tx, { workspaceId, userId }) {
  await lockWorkspace(tx, workspaceId);
  await assertMembers(tx, workspaceId, [userId]);
  await revokeFeed(tx, { workspaceId, userId });
  const token = newToken();
  await tx.db
    .insertInto('calendar_feeds')
    .values({
      id: randomUUID(),
      workspaceId,
      userId,
      tokenHash: sha256(token),
      createdAt: tx.clock.now(),
    })
    .execute();
  return { url: `${tx.settings.publicUrl}/calendars/${token}/on-call.ics` };
}

function shiftsOf(rota, userId, now) {
  const [start, end] = [now - ROTA.memory, now + ROTA.horizon];
  const shifts = rota ? shiftsBetween(rota, start, end) : [];
  return shifts
    .filter((shift) => shift.userId === userId)
    .map(({ from, to }) => ({ from, to: to ?? end }));
}

/** The iCalendar text of the shifts that a feed's token stands for. */
export async function writeFeed(ctx, token) {
  const { id, workspaceId, userId, name } = await feeds(ctx.db)
    .innerJoin('workspaces', 'workspaces.id', 'workspaceId')
    .select(['calendar_feeds.id', 'workspaceId', 'userId', 'name'])
    .where('tokenHash', '=', sha256(token))
    .where('deletedAt', 'is', null)
    .executeTakeFirstOrThrow(() => notFound('That calendar'));
  const now = ctx.clock.now();
  // Loaded only now, so that a server with no feed does not hold it in memory.
  const { default: createCalendar } = await import('ical-generator');
  const summary = `On call for ${name}`;
  const events = shiftsOf(await findRota(ctx, workspaceId), userId, now).map(({ from, to }) => ({
    id: `${to}-${id}`,
    start: new Date(from),
    end: new Date(to),
    stamp: new Date(now),
    summary,
    url: `${ctx.settings.publicUrl}/app/on-call`,
    transparency: 'TRANSPARENT',
  }));
  const prodId = { company: 'Watchpost', product: 'On call' };
  return createCalendar({ name: summary, prodId, ttl: HOUR / SECOND, events }).toString();
}
