import { PUSH } from '../../../rules/push.js';
import { lockOutbox } from '../delivery/outbox.js';

const MEMBER_TABLES = ['push_opt_outs', 'push_pages', 'push_deliveries', 'pushes'];
const ROWS_PER_BATCH = 2000;

/** Ends all that a removed member was still to be told about a workspace. */
export async function forgetMemberPushes(tx, { workspaceId, userId }) {
  await lockOutbox(tx);
  for (const table of MEMBER_TABLES) {
    await tx.db
      .deleteFrom(table)
      .where((eb) => eb.and({ workspaceId, userId }))
      .execute();
  }
}

async function deleteOld({ db }, { table, key, time, before }, signal) {
  const old = db.selectFrom(table).select(key).where(time, '<', before).limit(ROWS_PER_BATCH);
  const batch = db
    .deleteFrom(table)
    .where(({ eb, refTuple }) => eb(refTuple(...key), 'in', old))
    .returning(time);
  while (!signal.aborted && (await batch.execute()).length === ROWS_PER_BATCH);
}

/** Deletes the delivery log past its retention, and devices whose sessions have ended. */
export async function prunePushes(ctx, signal) {
  const before = ctx.clock.now() - PUSH.logRetention;
  const logs = [
    { table: 'push_pages', key: ['alertId', 'userId'], time: 'causeAt' },
    { table: 'push_flood_alerts', key: ['alertId'], time: 'causeAt' },
    { table: 'escalations', key: ['id'], time: 'causeAt' },
    { table: 'feed_lines', key: ['id'], time: 'at' },
    { table: 'push_floods', key: ['id'], time: 'openedAt' },
    { table: 'push_deliveries', key: ['id'], time: 'createdAt' },
    { table: 'pushes', key: ['id'], time: 'createdAt' },
  ];
  for (const log of logs) await deleteOld(ctx, { ...log, before }, signal);
  await ctx.db
    .deleteFrom('push_destinations')
    .where('kind', '=', 'device')
    .where('sessionId', 'not in', ctx.db.selectFrom('sessions').select('id'))
    .execute();
}
