import { randomUUID } from 'node:crypto';
import * as z from 'zod';
import { ERASURE_LIFETIME, ERASURE_STATES } from '../../../rules/deletion.js';
import { conflict, notFound } from '../../core/errors.js';
import { rooms } from '../../core/rooms.js';
import { transact } from '../transact.js';
import { sweepWorkspace } from './customerSweep.js';
import { createCustomerMatcher } from './customerText.js';
import { schedulePurge } from './requests.js';

// Stored events are compressed, so both counting and erasing read them all, as a job.

export const erasureView = z.object({
  id: z.string(),
  state: z.enum(ERASURE_STATES),
  events: z.number(),
  records: z.number(),
});

export const readErasure = ({ db }, id) =>
  db
    .selectFrom('erasures')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('That search'));

const change = ({ db, clock }, id, changes) =>
  db
    .updateTable('erasures')
    .set({ ...changes, updatedAt: clock.now() })
    .where('id', '=', id)
    .execute();

export async function startErasure(tx, workspaceId, { identifier }) {
  const id = randomUUID();
  await tx.db
    .insertInto('erasures')
    .values({
      id,
      workspaceId,
      identifier,
      state: 'counting',
      events: 0,
      records: 0,
      updatedAt: tx.clock.now(),
    })
    .execute();
  tx.wake('erasures');
  return { id };
}

export async function confirmErasure(tx, id) {
  const { state } = await readErasure(tx, id);
  if (state === 'counting') throw conflict('Wait for the count first');
  if (state === 'counted') await change(tx, id, { state: 'erasing' });
  tx.wake('erasures');
}

/** After a crash this starts over, which is harmless. */
async function carryOut(ctx, { id, workspaceId, identifier, state }, signal) {
  const erasing = state === 'erasing';
  const matcher = createCustomerMatcher(identifier);
  const found = await sweepWorkspace(ctx, workspaceId, { matcher, erasing, signal });
  if (signal.aborted) return;
  await transact(ctx, async (tx) => {
    await change(tx, id, {
      ...found,
      ...(erasing ? { state: 'erased', identifier: null } : { state: 'counted' }),
    });
    if (!erasing) return;
    // An earlier search for the same customer would otherwise keep their address.
    await tx.db
      .deleteFrom('erasures')
      .where('workspaceId', '=', workspaceId)
      .where(({ eb, fn, val }) =>
        eb(fn('lower', ['identifier']), '=', fn('lower', [val(identifier)])),
      )
      .execute();
    tx.publish(rooms.workspace(workspaceId), 'customer:erased', { workspaceId });
    await schedulePurge(tx);
  });
}

async function dropFinished(tx) {
  const dropped = await tx.db
    .deleteFrom('erasures')
    .where('state', 'in', ['counted', 'erased'])
    .where('updatedAt', '<', tx.clock.now() - ERASURE_LIFETIME)
    .returning('identifier')
    .execute();
  if (dropped.some(({ identifier }) => identifier)) await schedulePurge(tx);
}

export async function runErasures(ctx, signal) {
  const erasures = await ctx.db.selectFrom('erasures').selectAll().orderBy('updatedAt').execute();
  for (const erasure of erasures) {
    if (['counting', 'erasing'].includes(erasure.state)) await carryOut(ctx, erasure, signal);
  }
  if (erasures.length > 0) await transact(ctx, dropFinished);
}
