import { keyBy } from 'es-toolkit/array';
import { rowsWhereIn } from '../../db/rowsWhereIn.js';

// Under both engines' limit on parameters.
const IDS_PER_QUERY = 10_000;

async function readWithProject({ db }, table, columns, ids) {
  const query = db
    .selectFrom(table)
    .innerJoin('projects', 'projects.id', `${table}.projectId`)
    .select(['id', 'workspaceId', 'projectId', 'title', ...columns].map((c) => `${table}.${c}`))
    .select(['projects.name as projectName', 'projects.archived', 'projects.deletedAt']);
  const rows = [];
  for (let start = 0; start < ids.length; start += IDS_PER_QUERY) {
    rows.push(
      ...(await rowsWhereIn(query, `${table}.id`, ids.slice(start, start + IDS_PER_QUERY))),
    );
  }
  const subjects = rows.map(({ archived, deletedAt, ...subject }) => ({
    ...subject,
    isRetired: Boolean(archived) || deletedAt !== null,
  }));
  return keyBy(subjects, ({ id }) => id);
}

const ALERT_COLUMNS = ['status', 'severity', 'environment', 'actedAt', 'escalatedAt'];

// What pushes are about, as it is now, by id. `isRetired` marks an archived or deleted project.

export const readAlertSubjects = (ctx, ids) => readWithProject(ctx, 'alerts', ALERT_COLUMNS, ids);

export const readItemSubjects = (ctx, ids) => readWithProject(ctx, 'items', [], ids);
