import * as z from 'zod';
import { highestVersionFirst, nextOf, RELEASE_STATES } from '../../../rules/releases.js';
import { invalid, notFound } from '../../core/errors.js';
import { projectIdsInScope } from '../scope/projects.js';
import { time } from '../views.js';
import { withProgress } from './progress.js';

const counts = z.record(z.string(), z.number());

export const releaseView = z.object({
  id: z.string(),
  workspaceId: z.string(),
  projectId: z.string(),
  version: z.string(),
  targetDate: z.string().nullable(),
  state: z.enum(RELEASE_STATES),
  releasedAt: time.nullable(),
  createdAt: time,
  revision: z.number(),
  progress: z.number(),
  itemCount: z.number(),
  doneCount: z.number(),
  itemsByStatus: counts,
  openBugsBySeverity: counts,
});

/** In a fixed order, so that the same release is next when several projects share a version. */
const releasesIn = ({ db }, projectIds) =>
  projectIds.length === 0
    ? []
    : db
        .selectFrom('releases')
        .selectAll()
        .where('projectId', 'in', projectIds)
        .orderBy('createdAt', 'desc')
        .orderBy('id')
        .execute();

export async function readRelease(ctx, id) {
  const row = await ctx.db
    .selectFrom('releases')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('That release'));
  return (await withProgress(ctx, [row]))[0];
}

/** The next release of some projects as `releaseView` needs it, or null. */
export async function nextRelease(ctx, projectIds) {
  const next = nextOf(await releasesIn(ctx, projectIds));
  return next ? (await withProgress(ctx, [next]))[0] : null;
}

/**
 * Project by project, highest version first. Neither database can sort by semver, so the page is
 * cut here, and its cursor is the id of its last release.
 */
export async function listReleases(ctx, workspaceId, { projectId, state, limit, cursor }) {
  const projectIds = await projectIdsInScope(ctx, workspaceId, projectId);
  const sorted = highestVersionFirst(await releasesIn(ctx, projectIds)).sort(
    (a, b) => projectIds.indexOf(a.projectId) - projectIds.indexOf(b.projectId),
  );
  const start = sorted.findIndex(({ id }) => id === cursor) + 1;
  if (cursor && start === 0) throw invalid('That cursor does not belong to this list');
  const remaining = sorted
    .slice(start)
    .filter((release) => !state || state.includes(release.state));
  const page = remaining.slice(0, limit);
  return {
    data: await withProgress(ctx, page),
    nextCursor: remaining.length > limit ? page.at(-1).id : null,
  };
}
