import { MINUTE } from '../../../rules/time.js';
import { rooms } from '../../core/rooms.js';
import { readPage } from '../../db/paging.js';
import { rowsWhereIn } from '../../db/rowsWhereIn.js';
import { unpack } from '../../sources/packing.js';
import { renameCode } from '../alerts/places.js';
import { replaceStack } from '../alerts/stacks.js';
import { lockProject } from '../scope/locks.js';
import { transact } from '../transact.js';
import { keepOneAlert } from './regrouping.js';

const PAGE_ROWS = 200;
// Far longer than another server takes to notice an upload, and to store what it read before that.
const STRAGGLERS_FOR = 5 * MINUTE;

/** A project's stored stacks for which a map has come since, each with its event's `build`. */
async function* readyStacks({ db }, projectId) {
  const awaiting = db
    .selectFrom('stacks')
    .select(['id', 'awaitedMaps'])
    .where('projectId', '=', projectId)
    .where('awaitedMaps', 'is not', null);
  const uploaded = db
    .selectFrom('source_map_keys')
    .select('key')
    .where('projectId', '=', projectId);
  let cursor;
  do {
    const page = await readPage(awaiting, [['id', 'asc']], { limit: PAGE_ROWS, cursor });
    const stacks = page.data.map(({ id, awaitedMaps }) => ({ id, ...JSON.parse(awaitedMaps) }));
    const found = await rowsWhereIn(uploaded, 'key', [
      ...new Set(stacks.flatMap(({ keys }) => keys)),
    ]);
    const held = new Set(found.map(({ key }) => key));
    yield* stacks.filter(({ keys }) => keys.some((key) => held.has(key)));
    cursor = page.nextCursor;
  } while (cursor);
}

const readStack = ({ db }, id) =>
  db.selectFrom('stacks').selectAll().where('id', '=', id).executeTakeFirst();

async function mapEarlierStack(ctx, projectId, mapStack, { id, build }) {
  const sent = await readStack(ctx, id);
  if (!sent) return;
  const mapped = await mapStack(projectId, unpack(sent.body), build);
  await transact(ctx, async (tx) => {
    const project = await lockProject(tx, projectId);
    const row = await readStack(tx, id);
    // Another server, an erasure or a deletion came first.
    if (row?.hash !== sent.hash) return;
    await replaceStack(tx, id, mapped);
    await renameCode(tx, row.alertId, unpack(sent.body), unpack(mapped.body));
    await keepOneAlert(tx, row);
    tx.publish(rooms.workspace(project.workspaceId), 'stack:changed', {});
  });
}

/** Makes readable the stacks that came before their maps, with no new alert and no push. */
export async function mapEarlierStacks(ctx, projectId, mapStack, signal) {
  for await (const stack of readyStacks(ctx, projectId)) {
    if (signal.aborted) return;
    // One that always fails would otherwise hold up all those after it.
    await mapEarlierStack(ctx, projectId, mapStack, stack).catch((err) =>
      ctx.log.warn({ err }, 'an earlier stack was not mapped'),
    );
  }
}

/** For the stacks that were on their way into the database while a map was stored. */
export async function mapStragglers(ctx) {
  const uploads = await ctx.db
    .selectFrom('map_uploads')
    .select('projectId')
    .distinct()
    .where('at', '>', ctx.clock.now() - STRAGGLERS_FOR)
    .execute();
  for (const { projectId } of uploads) await ctx.sourceMaps.catchUp(projectId);
}
