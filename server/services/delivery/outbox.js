import { randomUUID } from 'node:crypto';
import { groupBy, uniq } from 'es-toolkit/array';
import { rooms } from '../../core/rooms.js';
import { insertRows } from '../../db/insertRows.js';

/** Makes every other transaction that decides on pushes, on any server, wait for this one. */
export const lockOutbox = ({ db }) => db.updateTable('push_turn').set({ id: 'outbox' }).execute();

export const distinct = (rows, column) => uniq(rows.map((row) => row[column]).filter(Boolean));

/** The ids of pushes that some destination may be taking at this moment. */
export async function readPushesInFlight({ db }, now) {
  const rows = await db
    .selectFrom('push_deliveries')
    .select('pushId')
    .where('dueAt', '>', now)
    .where('state', '=', 'sending')
    .execute();
  return new Set(distinct(rows, 'pushId'));
}

/** Adds pushes, each with its `destinations`. One with no `userId` goes to its workspace's own. */
export async function addPushes({ db, clock }, pushes, createdAt = clock.now()) {
  const rows = pushes.map(({ destinations: _destinations, ...push }) => ({
    id: randomUUID(),
    userId: null,
    workspaceId: null,
    ...push,
    critical: Number(push.critical ?? false),
    createdAt,
  }));
  const deliveries = rows.flatMap(({ id, userId, workspaceId }, index) =>
    pushes[index].destinations.map((destination) => ({
      id: randomUUID(),
      pushId: id,
      destinationId: destination.id,
      userId,
      workspaceId,
      state: 'waiting',
      attempts: 0,
      createdAt,
      dueAt: createdAt,
    })),
  );
  await insertRows(db, 'pushes', rows);
  await insertRows(db, 'push_deliveries', deliveries);
}

/** Applies `[delivery, changes]` pairs, with one statement for all that change alike. */
export async function changeDeliveries(tx, pairs) {
  for (const alike of Object.values(groupBy(pairs, ([, changes]) => JSON.stringify(changes)))) {
    const ids = alike.map(([delivery]) => delivery.id);
    await tx.db.updateTable('push_deliveries').set(alike[0][1]).where('id', 'in', ids).execute();
  }
  announceLogChange(
    tx,
    pairs.map(([delivery]) => delivery),
  );
}

export function announceLogChange(ctx, rows) {
  for (const workspaceId of distinct(rows, 'workspaceId')) {
    ctx.publish(rooms.workspace(workspaceId), 'delivery:changed', { workspaceId });
  }
}
