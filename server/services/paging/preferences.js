import { randomUUID } from 'node:crypto';
import { EMPTY_QUIET_HOURS } from '../../../rules/push.js';
import { invalid } from '../../core/errors.js';
import { rooms } from '../../core/rooms.js';
import { insertRows } from '../../db/insertRows.js';
import { distinct, lockOutbox } from '../delivery/outbox.js';
import { readPreferences } from '../delivery/recipients.js';

export async function readOwnPreferences(ctx, userId) {
  const [preferences] = await readPreferences(ctx, [userId]);
  const { smtpUrl, ntfyUrl = null } = ctx.settings;
  return { ...preferences, id: userId, canSendEmail: Boolean(smtpUrl), ntfyUrl };
}

/** What quiet hours hold is judged again at once, since they may have ended with this change. */
async function reconsiderHeld(tx, userId) {
  const now = tx.clock.now();
  for (const table of ['push_pages', 'push_deliveries']) {
    await tx.db
      .updateTable(table)
      .set({ dueAt: now })
      .where('dueAt', '>', now)
      .where('userId', '=', userId)
      .where('state', '=', 'held')
      .execute();
  }
  tx.wake('push');
}

export async function changePreferences(tx, userId, changes) {
  await lockOutbox(tx);
  const [current] = await readPreferences(tx, [userId]);
  const given = Object.entries(changes).filter(([, value]) => value !== undefined);
  const changed = { ...current, ...Object.fromEntries(given) };
  if (changed.quietStart && changed.quietStart === changed.quietEnd) {
    throw invalid(EMPTY_QUIET_HOURS);
  }
  const row = { ...changed, reminders: Number(changed.reminders) };
  await tx.db
    .insertInto('push_preferences')
    .values(row)
    .onConflict((clash) => clash.column('userId').doUpdateSet(row))
    .execute();
  await reconsiderHeld(tx, userId);
  tx.publish(rooms.user(userId), 'notifyPref:changed', {});
}

export async function readOptOuts({ db }, { workspaceId, userId }) {
  const rows = await db
    .selectFrom('push_opt_outs')
    .select(['projectId', 'environment'])
    .where((eb) => eb.and({ workspaceId, userId }))
    .execute();
  return {
    id: workspaceId,
    skippedProjectIds: distinct(rows, 'projectId').sort(),
    skippedEnvironments: distinct(rows, 'environment').sort(),
  };
}

async function replaceOptOuts({ db }, owner, column, values) {
  await db
    .deleteFrom('push_opt_outs')
    .where((eb) => eb.and(owner))
    .where(column, 'is not', null)
    .execute();
  const rows = [...new Set(values)].map((value) => ({
    id: randomUUID(),
    ...owner,
    [column]: value,
  }));
  await insertRows(db, 'push_opt_outs', rows);
}

/** Each list that is given replaces the stored one. Ids that are not of this workspace are left out. */
export async function changeOptOuts(tx, { workspaceId, userId }, changes) {
  const { skippedProjectIds, skippedEnvironments } = changes;
  const owner = { workspaceId, userId };
  if (skippedProjectIds) {
    const projects = await tx.db
      .selectFrom('projects')
      .select('id')
      .where('workspaceId', '=', workspaceId)
      .execute();
    const own = distinct(projects, 'id').filter((id) => skippedProjectIds.includes(id));
    await replaceOptOuts(tx, owner, 'projectId', own);
  }
  if (skippedEnvironments) await replaceOptOuts(tx, owner, 'environment', skippedEnvironments);
  tx.publish(rooms.user(userId), 'optOuts:changed', { workspaceId });
}
