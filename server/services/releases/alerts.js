import { ACTIVE_STATUSES } from '../../../rules/alerts.js';
import { isOfVersion } from '../../../rules/deploys.js';
import { readPage } from '../../db/paging.js';
import { readRelease } from './reads.js';

const COLUMNS = ['firstRelease', 'regressedRelease'];
// One version has a few spellings, or one for each build of an app.
const MAX_SPELLINGS = 500;

async function spellingsOf({ db }, { projectId, version }, column) {
  const rows = await db
    .selectFrom('alerts')
    .select(column)
    .distinct()
    .where('projectId', '=', projectId)
    // Or SQLite does not see that the column's partial index will do.
    .where(column, 'is not', null)
    .where(column, 'like', `%${version.split('+')[0]}%`)
    .execute();
  return rows
    .map((row) => row[column])
    .filter((release) => isOfVersion(release, version))
    .slice(0, MAX_SPELLINGS);
}

/** The alerts that began or came back in a release: unresolved ones first, the worst at the top. */
export async function listReleaseAlerts(ctx, id, paging) {
  const release = await readRelease(ctx, id);
  const spellings = await Promise.all(COLUMNS.map((column) => spellingsOf(ctx, release, column)));
  // With the project named in each part, SQLite uses both indexes and not the project's.
  const inRelease = (eb) =>
    eb.or(
      COLUMNS.flatMap((column, at) =>
        spellings[at].length > 0
          ? [eb('projectId', '=', release.projectId).and(column, 'in', spellings[at])]
          : [],
      ),
    );
  const alerts = ctx.db
    .selectFrom('alerts')
    .selectAll()
    .select((eb) =>
      eb
        .case()
        .when('status', 'in', ACTIVE_STATUSES)
        .then(eb.lit(1))
        .else(eb.lit(0))
        .end()
        .as('isActive'),
    )
    .where(inRelease)
    .as('alerts');
  const order = ['isActive', 'severityRank', 'firstSeen', 'id'].map((column) => [column, 'desc']);
  const [page, totals] = await Promise.all([
    readPage(ctx.db.selectFrom(alerts).selectAll(), order, paging),
    ctx.db
      .selectFrom(alerts)
      .select(({ fn }) => [fn.countAll().as('total'), fn.sum('isActive').as('active')])
      .executeTakeFirst(),
  ]);
  return { ...page, total: totals.total, active: totals.active ?? 0 };
}
