import { keyBy } from 'es-toolkit/array';
import { rowsWhereIn } from '../../db/rowsWhereIn.js';
import { noteDeploys } from '../deploys/deploys.js';
import { countFlood, floodSubject } from './floodSubjects.js';

// Under both engines' limit on parameters.
const IDS_PER_QUERY = 10_000;

async function readWithProject({ db }, table, columns, ids) {
  const query = db
    .selectFrom(table)
    .innerJoin('projects', 'projects.id', `${table}.projectId`)
    .select(['id', 'workspaceId', 'projectId', ...columns].map((c) => `${table}.${c}`))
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

const ALERT_COLUMNS = [
  'title',
  'status',
  'severity',
  'environment',
  'actedAt',
  'escalatedAt',
  'firstSeen',
  'regressedAt',
  'spikingSince',
  'spikeCount',
  'spikeUsual',
  'assigneeId',
  'culprit',
  'userCount',
];
const FLOOD_COLUMNS = ['severity', 'environment', 'openedAt'];

// What pushes are about, as it is now, by id. `isRetired` marks an archived or deleted project.

/** An id may be a flood's, which then reads as one alert. */
export async function readAlertSubjects(ctx, ids) {
  const subjects = await readWithProject(ctx, 'alerts', ALERT_COLUMNS, ids);
  const others = ids.filter((id) => !subjects[id]);
  const floods = await readWithProject(ctx, 'push_floods', FLOOD_COLUMNS, others);
  for (const flood of Object.values(floods)) subjects[flood.id] = await floodSubject(ctx, flood);
  return subjects;
}

/** The same, with all that wording needs of a flood, and of the deploy before an alert. */
export async function readAlertSubjectsToWord(ctx, ids) {
  const subjects = await readAlertSubjects(ctx, ids);
  const floods = Object.entries(subjects).filter(([, { alertIds }]) => alertIds?.length > 1);
  for (const [id, flood] of floods) subjects[id] = await countFlood(ctx, id, flood, floods.length);
  await noteDeploys(
    ctx,
    Object.values(subjects).filter(({ firstSeen }) => firstSeen),
  );
  return subjects;
}

export const readItemSubjects = (ctx, ids) => readWithProject(ctx, 'items', ['title'], ids);
