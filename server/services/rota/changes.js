import { randomUUID } from 'node:crypto';
import { pick } from 'es-toolkit/object';
import { isEqual } from 'es-toolkit/predicate';
import { afterEdit, fromCurrentTurn, onCallAt } from '../../../rules/onCall.js';
import { ROTA } from '../../../rules/rota.js';
import { conflict, invalid } from '../../core/errors.js';
import { deleteRecord } from '../../db/deleteRecord.js';
import { insertRows } from '../../db/insertRows.js';
import { lockAsOwner } from '../scope/locks.js';
import { listMembers } from '../scope/members.js';
import { findRota, noteRotaChange } from './records.js';

const COLUMNS = ['timeZone', 'firstHandover', 'shiftDays', 'escalateAfterMinutes'];

/** The workspace must be locked, so that nobody leaves it meanwhile. */
export async function assertMembers(tx, workspaceId, userIds) {
  const members = (await listMembers(tx, workspaceId)).map(({ userId }) => userId);
  const stranger = userIds.find((userId) => !members.includes(userId));
  if (stranger) throw invalid(`${stranger} is not a member of this workspace`);
}

async function storeTurns({ db }, workspaceId, rota, firstHolderId = null) {
  const row = { ...pick(rota, COLUMNS), version: rota.version + 1 };
  await db
    .insertInto('rotas')
    .values({ id: workspaceId, workspaceId, holderId: firstHolderId, ...row })
    .onConflict((clash) => clash.column('id').doUpdateSet(row))
    .execute();
  await db.deleteFrom('rota_members').where('workspaceId', '=', workspaceId).execute();
  const members = rota.memberIds.map((userId, position) => ({ workspaceId, userId, position }));
  await insertRows(db, 'rota_members', members);
}

async function storeKept({ db }, workspaceId, { overrides }) {
  await db
    .deleteFrom('rota_overrides')
    .where((eb) => eb.and({ workspaceId, isKept: 1 }))
    .execute();
  const kept = overrides.filter(({ isKept }) => isKept);
  const stored = (one) => ({ ...one, id: randomUUID(), workspaceId, isKept: 1, position: 0 });
  await insertRows(db, 'rota_overrides', kept.map(stored));
}

export async function saveRota(tx, { workspaceId, userId }, { version, ...edit }) {
  await lockAsOwner(tx, { workspaceId, userId });
  await assertMembers(tx, workspaceId, edit.memberIds);
  const now = tx.clock.now();
  const before = await findRota(tx, workspaceId);
  if (before && isEqual(pick(before, Object.keys(edit)), edit)) return;
  if (version !== undefined && version !== (before?.version ?? 0)) {
    throw conflict('The rota has changed since you opened it. Open it again');
  }
  const blank = {
    escalateAfterMinutes: ROTA.escalateAfterMinutes.usual,
    overrides: [],
    version: 0,
  };
  const rota = before ? afterEdit(before, edit, now) : { ...blank, ...edit };
  // Setting a rota up is no handover, so its first holder gets no push.
  await storeTurns(tx, workspaceId, rota, onCallAt(rota, now).userId);
  await storeKept(tx, workspaceId, rota);
  await noteRotaChange(tx, workspaceId);
}

/** The workspace must be locked. */
export async function deleteRota(tx, workspaceId) {
  await deleteRecord(tx, 'rotas', { id: workspaceId });
  await noteRotaChange(tx, workspaceId);
}

/**
 * For someone who has left the locked workspace. If it was their turn, the next person takes over
 * the rest of it. A rota goes with its last member, and when only one person is left to page.
 */
export async function takeOffRota(tx, { workspaceId, userId }) {
  for (const table of ['rota_overrides', 'calendar_feeds']) {
    await tx.db
      .deleteFrom(table)
      .where((eb) => eb.and({ workspaceId, userId }))
      .execute();
  }
  const before = await findRota(tx, workspaceId);
  if (!before) return;
  const current = fromCurrentTurn(before, tx.clock.now());
  const memberIds = current.memberIds.filter((id) => id !== userId);
  if (memberIds.length === 0 || (await listMembers(tx, workspaceId)).length === 1) {
    await deleteRecord(tx, 'rotas', before);
  } else if (memberIds.length < before.memberIds.length) {
    await storeTurns(tx, workspaceId, { ...current, memberIds });
  }
  await noteRotaChange(tx, workspaceId);
}
