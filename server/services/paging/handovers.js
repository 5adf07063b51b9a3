import { randomUUID } from 'node:crypto';
import { handOver, pagedBy } from '../../../rules/escalation.js';
import { onCallAt } from '../../../rules/onCall.js';
import { PUSH } from '../../../rules/push.js';
import { isUrgent } from '../../../rules/pushPlan.js';
import { rooms } from '../../core/rooms.js';
import { addPushes, distinct } from '../delivery/outbox.js';
import { readRecipients } from '../delivery/recipients.js';
import { deleteRota } from '../rota/changes.js';
import { readRotas } from '../rota/records.js';
import { lockAsOwner } from '../scope/locks.js';
import {
  isUnanswered,
  readEscalations,
  recheckEscalations,
  saveEscalations,
} from './escalationRecords.js';
import { savePages } from './savePages.js';
import { readTeams } from './teams.js';

const MOST_HANDED_OVER = 250;

/** Makes a handover's push the newcomer's page for what is urgent, so that reminders follow it. */
async function handOverUrgent(tx, { workspaceId, userId, id: pushId }) {
  const now = tx.clock.now();
  const latest = await readEscalations(tx, (rows) =>
    rows
      .where('workspaceId', '=', workspaceId)
      .where('causeAt', '>', now - PUSH.retry.giveUpAfter)
      .orderBy('causeAt', 'desc')
      .limit(MOST_HANDED_OVER),
  );
  const teamOf = await readTeams(tx, [workspaceId]);
  const untold = Object.values(latest).filter((escalation) => {
    if (!isUnanswered(escalation) || !isUrgent(escalation)) return false;
    const team = teamOf(escalation);
    // With nothing to reach them they still get the page, for a channel that they add or mend.
    const mayHear = [null, 'no_destination'].includes(team.obstacleOf(userId));
    return mayHear && !pagedBy(escalation.progress.steps, team).includes(userId);
  });
  const standing = { state: 'queued', reason: null, dueAt: null, sentAt: null, remindersSent: 0 };
  await savePages(
    tx,
    untold.map((one) => ({
      ...one,
      ...standing,
      userId,
      pushId,
      remindsAgain: Number(one.alert.severity === 'critical'),
    })),
  );
  await saveEscalations(
    tx,
    untold
      .filter((one) => !teamOf(one).obstacleOf(userId))
      .map((one) => ({ ...one, progress: handOver(one.progress, userId, now) })),
  );
}

/** An earlier handover that has yet to reach them would be worded just like this one. */
async function replaceEarlier({ db }, { workspaceId, userId, id: pushId }) {
  const earlier = db
    .selectFrom('pushes')
    .select('id')
    .where((eb) => eb.and({ workspaceId, userId, kind: 'handover' }));
  await db
    .updateTable('push_deliveries')
    .set({ state: 'dropped', dueAt: null })
    .where('pushId', 'in', earlier)
    .where('state', 'in', ['waiting', 'held', 'missed'])
    .execute();
  await db
    .updateTable('push_pages')
    .set({ pushId })
    .where('pushId', 'in', earlier)
    .where('state', '=', 'queued')
    .execute();
}

async function announceHandover(tx, workspaceId, userId) {
  const { destinations } = (await readRecipients(tx, [userId]))[userId];
  const push = { id: randomUUID(), kind: 'handover', userId, workspaceId, destinations };
  await replaceEarlier(tx, push);
  await addPushes(tx, [push]);
  await handOverUrgent(tx, push);
  tx.publish(rooms.workspace(workspaceId), 'rota:changed', { workspaceId });
}

/** What is on its way through the rota then goes to everyone. */
export async function endRota(tx, { workspaceId, userId }) {
  await lockAsOwner(tx, { workspaceId, userId });
  // Before the deletion, since the planner too takes the outbox's lock before a rota's.
  await recheckEscalations(tx, workspaceId);
  await deleteRota(tx, workspaceId);
}

/** Tells whoever has come on call, with the outbox locked. Resolves to how many rotas it looked at. */
export async function handOverDue(tx) {
  const { db } = tx;
  const now = tx.clock.now();
  // Written before it is read, so that an edit made meanwhile waits, and then asks for another look.
  const due = await db
    .updateTable('rotas')
    .set({ checkAt: null })
    .where('checkAt', '<=', now)
    .returning('id')
    .execute();
  for (const rota of Object.values(await readRotas(tx, distinct(due, 'id')))) {
    const { userId, until } = onCallAt(rota, now);
    await db
      .updateTable('rotas')
      .set({ holderId: userId, checkAt: until })
      .where('id', '=', rota.id)
      .execute();
    if (userId !== rota.holderId) await announceHandover(tx, rota.id, userId);
    // Whoever has a page may have left.
    await recheckEscalations(tx, rota.id);
  }
  return due.length;
}
