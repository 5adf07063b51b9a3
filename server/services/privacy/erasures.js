import { randomUUID } from 'node:crypto';
import { sumBy } from 'es-toolkit/math';
import { ERASURE_LIFETIME } from '../../../rules/deletion.js';
import { conflict } from '../../core/errors.js';
import { fold } from '../../sources/customer.js';
import { transact } from '../transact.js';
import { findCustomer, sweepWorkspace } from './customerSweep.js';
import { announceErasure } from './devices.js';
import { findingsOf, readErasure } from './erasureView.js';
import { withoutErasedText, withoutExamples } from './findings.js';
import { schedulePurge } from './requests.js';

// Stored events are compressed, so both counting and erasing read them all, as a job.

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

function columnsOf(findings) {
  const total = (isWanted) => sumBy(findings.kinds.filter(isWanted), (found) => found.count);
  return {
    events: total(({ kind }) => kind === 'events'),
    records: total(({ kind }) => kind !== 'events'),
    findings: JSON.stringify(findings),
  };
}

/** Another search may be for the same customer, or quote them in an example. */
async function eraseFromSearches(tx, { id, workspaceId }, names) {
  const erased = new Set(names.map(({ value }) => value));
  const searches = await tx.db
    .selectFrom('erasures')
    .selectAll()
    .where('workspaceId', '=', workspaceId)
    .where('id', '!=', id)
    .execute();
  const isSomeoneElse = (name) => !erased.has(name);
  for (const search of searches) {
    if (!isSomeoneElse(fold(search.identifier)) && search.state === 'counted') {
      await tx.db.deleteFrom('erasures').where('id', '=', search.id).execute();
      continue;
    }
    const found = findingsOf(search);
    const findings = JSON.stringify({
      ...found,
      kinds: withoutExamples(found.kinds),
      names: found.names.filter(({ value }, at) => at === 0 || isSomeoneElse(value)),
      doubted: found.doubted.filter(isSomeoneElse),
    });
    await tx.db.updateTable('erasures').set({ findings }).where('id', '=', search.id).execute();
  }
}

async function count(ctx, { id, workspaceId, identifier }, signal) {
  const customer = await findCustomer(ctx, workspaceId, { identifier, signal });
  const kinds = await sweepWorkspace(ctx, workspaceId, { customer, signal });
  if (signal.aborted) return;
  const { names, doubted } = customer;
  await change(ctx, id, { state: 'counted', ...columnsOf({ kinds, names, doubted }) });
}

/** After a crash this starts over, with the names that the events had given before they lost them. */
async function erase(ctx, erasure, signal) {
  const { id, workspaceId, identifier } = erasure;
  const counted = findingsOf(erasure);
  const customer = await findCustomer(ctx, workspaceId, {
    identifier,
    known: counted.names,
    signal,
  });
  if (signal.aborted) return;
  await change(ctx, id, {
    findings: JSON.stringify({ ...counted, names: customer.names, hasBegun: true }),
  });
  const changed = await sweepWorkspace(ctx, workspaceId, { customer, erasing: true, signal });
  if (signal.aborted) return;
  const kinds = withoutErasedText(counted.hasBegun ? counted.kinds : changed);
  await transact(ctx, async (tx) => {
    await announceErasure(tx, workspaceId, 'customer');
    await change(tx, id, { state: 'erased', identifier: null, ...columnsOf({ kinds }) });
    await eraseFromSearches(tx, erasure, customer.names);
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
    if (erasure.state === 'counting') await count(ctx, erasure, signal);
    if (erasure.state === 'erasing') await erase(ctx, erasure, signal);
  }
  if (erasures.length > 0) await transact(ctx, dropFinished);
}
