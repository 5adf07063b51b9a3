import { uniq } from 'es-toolkit/array';
import { sql } from 'kysely';
import { isOfVersion, versionOf } from '../../../rules/deploys.js';
import { releaseKey } from '../../../rules/oldReleases.js';
import { projectIdsInScope } from '../scope/projects.js';

/**
 * Selects each `projectId` and `release` that has had an alert. It steps from one release to the
 * next in the index, where `distinct` would read a row for every alert of every release.
 */
function knownReleases({ db }, projectIds) {
  const firstAfter = (projectId, release) => sql`(
    select min(seen.release) from alert_releases as seen
    where seen."projectId" = ${projectId} and seen.release > ${release})`;
  const steps = sql`(
    with recursive steps ("projectId", release) as (
      select id, ${firstAfter(sql`projects.id`, sql`''`)}
      from projects where id in (${sql.join(projectIds)})
      union all
      select steps."projectId", ${firstAfter(sql`steps."projectId"`, sql`steps.release`)}
      from steps where steps.release is not null
    )
    select * from steps)`;
  return db.selectFrom(steps.as('known')).where('known.release', 'is not', null);
}

/** 1.2.0 stands for web@1.2.0+42 too, and web@1.2.0 for each of its builds. */
async function spellingsOf(ctx, projectIds, key) {
  const version = versionOf(key);
  if (!version) return [key];
  const isBare = /^v?\d+\.\d+\.\d/.test(key) && key.replace(/^v/, '').startsWith(version);
  const isMeant = (release) =>
    isBare ? isOfVersion(release, key.replace(/^v/, '')) : release.startsWith(`${key}+`);
  const alike = await knownReleases(ctx, projectIds)
    .select('release')
    .where('release', 'like', `%${version}%`)
    .execute();
  const known = uniq(alike.map(({ release }) => release));
  const meant = known.filter((release) => release === key || isMeant(release));
  // With only one, SQLite need not look for an alert that is in it twice.
  return meant.length > 0 ? meant : [key];
}

/** The `rows` of `alert_releases` for a release, however it is spelt, up to any time `until`. */
export async function rowsOfRelease(ctx, projectIds, release, { until } = {}) {
  const spellings = await spellingsOf(ctx, projectIds, releaseKey(release));
  const rows = ctx.db
    .selectFrom('alert_releases')
    .where('projectId', 'in', projectIds)
    .where('release', 'in', spellings)
    .$if(until !== undefined, (all) => all.where('firstSeen', '<=', until));
  return { rows };
}

/** The releases that a workspace has had alerts in, the latest to appear first. */
export async function listSeenReleases(ctx, workspaceId, { projectId, limit }) {
  const projectIds = await projectIdsInScope(ctx, workspaceId, projectId);
  if (projectIds.length === 0) return [];
  const rows = await knownReleases(ctx, projectIds)
    .select('known.release')
    .select((eb) =>
      eb
        .selectFrom('alert_releases as seen')
        .select(eb.fn.min('seen.firstSeen').as('at'))
        .whereRef('seen.projectId', '=', 'known.projectId')
        .whereRef('seen.release', '=', 'known.release')
        .as('since'),
    )
    .orderBy('since', 'desc')
    .orderBy('known.release', 'desc')
    .limit(limit)
    .execute();
  return uniq(rows.map(({ release }) => release));
}
