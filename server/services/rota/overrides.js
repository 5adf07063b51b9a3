import { randomUUID } from 'node:crypto';
import { ROTA } from '../../../rules/rota.js';
import { conflict, invalid, notFound } from '../../core/errors.js';
import { lockWorkspace } from '../scope/locks.js';
import { assertMembers } from './changes.js';
import { findRota, noteRotaChange } from './records.js';

export const readOverride = ({ db }, id) =>
  db
    .selectFrom('rota_overrides')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('That override'));

export async function addOverride(tx, { workspaceId }, { id = randomUUID(), userId, ...span }) {
  const [from, to] = [span.from, span.to].map(Date.parse);
  const now = tx.clock.now();
  await lockWorkspace(tx, workspaceId);
  const rota = await findRota(tx, workspaceId);
  if (!rota) throw conflict('This workspace has no rota. Its owner can set one up');
  await assertMembers(tx, workspaceId, [userId]);
  if (to > now + ROTA.horizon) throw invalid('An override must end within a year');
  if (rota.overrides.filter((other) => other.to > now).length >= ROTA.overrides) {
    throw conflict(`A rota can have at most ${ROTA.overrides} overrides. Remove one first`);
  }
  await tx.db
    .deleteFrom('rota_overrides')
    .where('workspaceId', '=', workspaceId)
    .where('to', '<', now - ROTA.memory)
    .execute();
  const position = (rota.overrides.at(-1)?.position ?? 0) + 1;
  await tx.db
    .insertInto('rota_overrides')
    .values({ id, workspaceId, userId, from, to, isKept: 0, position })
    .execute();
  await noteRotaChange(tx, workspaceId);
  return { id };
}

export async function removeOverride(tx, { workspaceId, id }) {
  await lockWorkspace(tx, workspaceId);
  await tx.db.deleteFrom('rota_overrides').where('id', '=', id).execute();
  await noteRotaChange(tx, workspaceId);
}
