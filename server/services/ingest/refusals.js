import { REFUSAL_RETENTION } from '../../../rules/limits.js';
import { floorTo, HOUR, SECOND } from '../../../rules/time.js';
import { rooms } from '../../core/rooms.js';
import { isOutage } from '../../db/failures.js';
import { addToTotals } from '../../db/insertRows.js';
import { lockProject } from '../scope/locks.js';
import { transact } from '../transact.js';
import { createOverloadWatch, raiseOverload } from './overload.js';

// A wrong key is left out: it belongs to no project.
const REASONS = new Set([
  'too_large',
  'too_fast',
  'invalid',
  'archived',
  'unavailable',
  'unsupported_encoding',
  'not_served',
  'rotated_key',
  'over_limit',
]);

async function noteRefusedKey(tx, { id, workspaceId, oldKeyRefusedAt }) {
  const now = tx.clock.now();
  await tx.db.updateTable('projects').set({ oldKeyRefusedAt: now }).where('id', '=', id).execute();
  if (oldKeyRefusedAt === null) tx.publish(rooms.workspace(workspaceId), 'project:changed', { id });
}

async function saveCounts(tx, projectId, { counts, overload }) {
  const project = await lockProject(tx, projectId);
  if (!project || project.deletedAt) return;
  const hour = floorTo(tx.clock.now(), HOUR);
  const rows = Object.entries(counts).map(([reason, count]) => ({
    projectId,
    hour,
    reason,
    count,
  }));
  await addToTotals(tx.db, 'refusal_counts', rows, {
    key: ['projectId', 'hour', 'reason'],
    amounts: ['count'],
  });
  if (counts.rotated_key) await noteRefusedKey(tx, project);
  if (overload && !project.archived) await raiseOverload(tx, project, overload);
  tx.publish(rooms.workspace(project.workspaceId), 'refusal:changed', { projectId });
}

/** Counts refusals in memory and saves them once a second, so that refusing a flood stays cheap. */
export function createRefusalCounter(ctx) {
  const isOverloadDue = createOverloadWatch(ctx);
  let unsaved = new Map();
  let timer = null;
  let saving = Promise.resolve();
  const sinceStart = Object.fromEntries([...REASONS].map((reason) => [reason, 0]));

  function unsavedOf(projectId) {
    if (!unsaved.has(projectId)) unsaved.set(projectId, { counts: {}, overload: null });
    timer ??= setTimeout(save, SECOND).unref();
    return unsaved.get(projectId);
  }

  function add(projectId, { counts, overload }) {
    const entry = unsavedOf(projectId);
    for (const code in counts) entry.counts[code] = (entry.counts[code] ?? 0) + counts[code];
    entry.overload ??= overload;
  }

  function save() {
    const taken = unsaved;
    unsaved = new Map();
    clearTimeout(timer);
    timer = null;
    for (const [projectId, entry] of taken) {
      saving = saving
        .then(() => transact(ctx, (tx) => saveCounts(tx, projectId, entry)))
        .catch((err) => {
          // What an outage refused is told once it is over.
          if (isOutage(err)) add(projectId, entry);
          else ctx.log.warn({ err }, 'refusal counts were not saved');
        });
    }
    return saving;
  }

  /** Nobody is woken for spans and sessions, which are `isOnlyFigures`. */
  function count(projectId, refusal, { isOnlyFigures } = {}) {
    const { code, reason = code } = refusal;
    if (!REASONS.has(reason)) return;
    sinceStart[reason] += 1;
    const isDue = !isOnlyFigures && isOverloadDue(projectId, refusal);
    add(projectId, { counts: { [reason]: 1 }, overload: isDue ? refusal : null });
  }

  return { count, save, sinceStart };
}

/** What a project's sources were refused lately, as `[{reason, count}]`, commonest first. */
export async function listRefusals({ db, clock, ingest }, projectId) {
  await ingest.saveRefusals();
  return db
    .selectFrom('refusal_counts')
    .select(({ fn }) => ['reason', fn.sum('count').as('count')])
    .where('projectId', '=', projectId)
    .where('hour', '>=', clock.now() - REFUSAL_RETENTION)
    .groupBy('reason')
    .orderBy('count', 'desc')
    .orderBy('reason')
    .execute();
}
