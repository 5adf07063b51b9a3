import { groupBy, keyBy } from 'es-toolkit/array';
import * as z from 'zod';
import { notFound } from '../../core/errors.js';
import { rooms } from '../../core/rooms.js';
import { rowsWhereIn } from '../../db/rowsWhereIn.js';
import { flag, time } from '../views.js';

export const overrideView = z.object({
  id: z.string(),
  userId: z.string(),
  from: time,
  to: time,
  isKept: flag,
});

export const rotaView = z.object({
  workspaceId: z.string(),
  memberIds: z.array(z.string()),
  timeZone: z.string(),
  firstHandover: z.string(),
  shiftDays: z.number(),
  escalateAfterMinutes: z.number(),
  overrides: z.array(overrideView),
  version: z.number(),
});

/** By workspace id, the rotas that there are, as rules/onCall.js takes them. */
export async function readRotas({ db }, workspaceIds) {
  const rotas = await rowsWhereIn(db.selectFrom('rotas').selectAll(), 'id', workspaceIds);
  const ids = rotas.map(({ id }) => id);
  const [members, overrides] = await Promise.all(
    ['rota_members', 'rota_overrides'].map(async (table) => {
      const rows = db.selectFrom(table).selectAll().orderBy('position');
      return groupBy(await rowsWhereIn(rows, 'workspaceId', ids), (row) => row.workspaceId);
    }),
  );
  // Outside a transaction, a rota may be deleted between the reads.
  const whole = rotas
    .filter(({ id }) => members[id])
    .map((rota) => ({
      ...rota,
      memberIds: members[rota.id].map(({ userId }) => userId),
      overrides: overrides[rota.id] ?? [],
    }));
  return keyBy(whole, ({ id }) => id);
}

export const findRota = async (ctx, workspaceId) =>
  (await readRotas(ctx, [workspaceId]))[workspaceId];

export async function readRota(ctx, workspaceId) {
  const rota = await findRota(ctx, workspaceId);
  if (!rota) throw notFound('This workspace’s rota');
  return rota;
}

/** Ends every change: screens refetch, and the planner looks at who is on call now. */
export async function noteRotaChange(tx, workspaceId) {
  await tx.db
    .updateTable('rotas')
    .set({ checkAt: tx.clock.now() })
    .where('id', '=', workspaceId)
    .execute();
  tx.publish(rooms.workspace(workspaceId), 'rota:changed', { workspaceId });
  tx.wake('push');
}
