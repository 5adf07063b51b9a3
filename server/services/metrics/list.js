import { metricLabel } from '../../../rules/metrics.js';
import { readPage } from '../../db/paging.js';
import { projectIdsInScope } from '../scope/projects.js';
import { wordsOf } from '../search/words.js';
import { wholeList } from '../views.js';

const NEWEST_FIRST = [
  ['day', 'desc'],
  ['series', 'asc'],
  ['id', 'asc'],
];

/** A workspace has few metrics, however many values, so their names need no search index. */
async function seriesMatching(points, text) {
  const wanted = wordsOf(text);
  const metrics = await points.select(['series', 'name', 'customName']).distinct().execute();
  return metrics
    .filter((metric) => {
      const words = wordsOf(`${metricLabel(metric)} ${metric.name}`);
      return wanted.length > 0 && wanted.every((start) => words.some((w) => w.startsWith(start)));
    })
    .map((metric) => metric.series);
}

export async function listPoints(ctx, workspaceId, query) {
  const { projectId, name, source, q } = query;
  const projectIds = await projectIdsInScope(ctx, workspaceId, projectId);
  if (projectIds.length === 0) return wholeList([]);
  const points = ctx.db
    .selectFrom('metric_points')
    .where('workspaceId', '=', workspaceId)
    .where('projectId', 'in', projectIds)
    .$if(Boolean(name), (rows) => rows.where('name', '=', name))
    .$if(Boolean(source), (rows) => rows.where('source', '=', source));
  const series = q && (await seriesMatching(points, q));
  if (q && series.length === 0) return wholeList([]);
  const matching = q ? points.where('series', 'in', series) : points;
  return readPage(matching.selectAll(), NEWEST_FIRST, query);
}
