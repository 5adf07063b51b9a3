import { eachPage } from '../../db/eachPage.js';
import { unpack } from '../../sources/packing.js';
import { removeUnusedStacks } from '../alerts/stacks.js';
import { rewriteEvent, withWholeEvents } from '../alerts/wholeEvents.js';
import { lockProject } from '../scope/locks.js';
import { listProjects } from '../scope/projects.js';
import { transact } from '../transact.js';
import { sweepCounts } from './customerCounts.js';
import { createEventEraser } from './customerEvent.js';
import { identifyCustomer } from './customerNames.js';
import { createRowEraser, rewriteRow, TEXT_TABLES } from './customerRows.js';
import { createTextEraser } from './customerText.js';
import { createFindings } from './findings.js';

const projectIdsOf = async (ctx, workspaceId) =>
  (await listProjects(ctx, workspaceId)).map(({ id }) => id);

/** Who an identifier is in a workspace. See `identifyCustomer`. */
export async function findCustomer(ctx, workspaceId, { identifier, known, signal }) {
  const projectIds = await projectIdsOf(ctx, workspaceId);
  async function* eachEventPage() {
    for (const projectId of projectIds) {
      for await (const rows of eachPage(ctx, 'events', { projectId })) {
        if (signal.aborted) return;
        // A stack says nothing of who someone is.
        yield rows.map((row) => ({ ...row, event: unpack(row.body) }));
      }
    }
  }
  return identifyCustomer(eachEventPage, identifier, known);
}

/** Read again under the project's lock, as the event may have moved or gone since. */
async function rewriteEvents(tx, found, eraseEvent) {
  const seqs = found.map(({ seq }) => seq);
  const rows = await tx.db.selectFrom('events').selectAll().where('seq', 'in', seqs).execute();
  for (const row of await withWholeEvents(tx, rows)) {
    const { event, changes } = eraseEvent(row);
    if (changes.length > 0) await rewriteEvent(tx, row, event);
  }
}

/**
 * Resolves to the kinds of record in a workspace that hold the customer and, if `erasing`, erases
 * them there. Counting and erasing take the same steps, so that the one foretells the other.
 */
export async function sweepWorkspace(ctx, workspaceId, { customer, erasing, signal }) {
  const projectIds = await projectIdsOf(ctx, workspaceId);
  const texts = createTextEraser(customer);
  const eraseRow = await createRowEraser(ctx, projectIds, customer, texts);
  const eraseEvent = createEventEraser(customer, texts);
  const findings = createFindings();

  async function sweep(table, owner, { read = (rows) => rows, erase, rewrite }) {
    for await (const page of eachPage(ctx, table, owner)) {
      if (signal.aborted) return;
      const holding = [];
      for (const row of await read(page)) {
        const { changes } = erase(row);
        if (changes.length === 0) continue;
        findings.add(table, changes);
        holding.push(row);
      }
      if (!erasing || holding.length === 0) continue;
      await transact(ctx, async (tx) => {
        if (owner.projectId) await lockProject(tx, owner.projectId);
        await rewrite(tx, holding);
      });
    }
  }

  const projects = projectIds.map((projectId) => ({ projectId }));
  for (const table of TEXT_TABLES) {
    for (const owner of table.ownedBy[0] === 'projectId' ? projects : [{ workspaceId }]) {
      await sweep(table.name, owner, {
        erase: (row) => eraseRow(table, row),
        async rewrite(tx, rows) {
          for (const row of rows) await rewriteRow(tx, table, row, eraseRow);
        },
      });
    }
  }
  // Last, so that after a crash they still say who the customer is to all the rest.
  for (const project of projects) {
    await sweep('events', project, {
      read: (rows) => withWholeEvents(ctx, rows),
      erase: eraseEvent,
      rewrite: (tx, rows) => rewriteEvents(tx, rows, eraseEvent),
    });
    if (erasing) await removeUnusedStacks(ctx, project.projectId, signal);
  }
  // After the events, from which a backfill could count the customer again.
  for (const projectId of signal.aborted ? [] : projectIds)
    await sweepCounts(ctx, workspaceId, projectId, { customer, erasing, findings });
  if (erasing) await ctx.ingest.forgetCached();
  return findings.kinds();
}
