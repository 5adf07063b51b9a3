import { sql } from 'kysely';
import { ALLOWANCES } from '../../../rules/allowances.js';
import { impactText } from '../../../rules/impact.js';
import { FORMER_MEMBER } from '../../../rules/permissions.js';
import { spikeFigures } from '../../../rules/spikes.js';
import { plural } from '../../../rules/text.js';
import { countOf, labelOf, placeOf, short, wordSummary } from './summaryWording.js';

const TITLES_READ = 110;

/** The kinds in an alert's history that a team channel hears of, as a line and a summary word them. */
export const FEED_WORDS = {
  new: 'opened',
  regression: 'came back',
  still_failing: 'still failing',
  rise: 'got worse',
  spike: 'spiking',
  acknowledged: 'acknowledged',
  reopened: 'reopened',
  resolved: 'resolved',
  recovered: 'recovered',
};

/** The `count` of a selection of `feed_lines`, for each `projectId` and `severity`. */
export const countLines = (lines) =>
  lines
    .innerJoin('alerts', 'alerts.id', 'feed_lines.alertId')
    .select(({ fn }) => ['alerts.projectId', 'severity', fn.countAll().as('count')])
    .groupBy(['alerts.projectId', 'severity'])
    .execute();

/** What a feed's push has to say, as its `subject`: its worst alerts, and counts by kind and by project. */
export async function readFeed({ db }, { id: pushId }) {
  const lines = db
    .selectFrom('feed_lines')
    .innerJoin('alerts', 'alerts.id', 'feed_lines.alertId')
    .innerJoin('projects', 'projects.id', 'feed_lines.projectId')
    .where('pushId', '=', pushId)
    .where('projects.archived', '=', 0);
  const alike = ['alerts.workspaceId', 'alerts.projectId', 'title', 'severity', 'environment'];
  const [kinds, named, projects, groups] = await Promise.all([
    lines
      .leftJoin('users', 'users.id', 'feed_lines.actorId')
      .select(({ fn }) => [
        'kind',
        fn.countAll().as('count'),
        fn.max('actorId').as('actorId'),
        fn.max('displayName').as('actorName'),
      ])
      .groupBy('kind')
      .execute(),
    lines
      .select([...alike, 'projects.name as projectName'])
      .select([sql`min("alertId")`.as('id'), sql`count(distinct "alertId")`.as('count')])
      .select(({ fn }) => [fn.min('culprit').as('culprit'), fn.max('userCount').as('userCount')])
      .select(({ fn }) => ['spikeCount', 'spikeUsual'].map((name) => fn.max(name).as(name)))
      .groupBy([...alike, 'projects.name', 'severityRank'])
      .orderBy('severityRank', 'desc')
      .orderBy('count', 'desc')
      .limit(TITLES_READ)
      .execute(),
    lines
      .select(['alerts.workspaceId', 'alerts.projectId', 'projects.name as projectName'])
      .select(sql`count(distinct "alertId")`.as('count'))
      .groupBy(['alerts.workspaceId', 'alerts.projectId', 'projects.name'])
      .execute(),
    countLines(db.selectFrom('feed_lines').where('pushId', '=', pushId)),
  ]);
  const isFull = groups.some(({ count }) => count >= ALLOWANCES.feedLines);
  return named.length > 0 ? { kinds, named, projects, isFull } : undefined;
}

function aboutOneLine(alert, { kind, actorId, actorName }) {
  const isByMember = actorId && !['new', 'recovered'].includes(kind);
  const by = isByMember ? ` by ${actorName ?? FORMER_MEMBER}` : '';
  const figures = kind === 'spike' && alert.spikeCount ? `: ${spikeFigures(alert)}` : '';
  return {
    kind: 'alert',
    happened: kind,
    title: `${labelOf(alert)} ${short(alert.title, 120)}`,
    body: [`${placeOf(alert)} · ${FEED_WORDS[kind]}${by}${figures}`, impactText(alert)]
      .filter(Boolean)
      .join('\n'),
    path: `alerts/${alert.id}`,
  };
}

function aboutManyLines({ kinds, named, projects, isFull }) {
  const counts = Object.entries(FEED_WORDS).flatMap(([name, words]) =>
    kinds
      .filter(({ kind }) => kind === name)
      .map((lines) => `${lines.count.toLocaleString('en')} ${words}`),
  );
  const byProject = projects.map((project) => ({
    ...project,
    severity: named[0].severity,
    titles: named.filter(({ projectId }) => projectId === project.projectId),
  }));
  return {
    ...wordSummary(byProject),
    title: `${labelOf(named[0])} ${isFull ? 'At least ' : ''}${plural(countOf(projects), 'alert')}: ${counts.join(', ')}`,
  };
}

export function wordFeed({ subject }) {
  const { kinds, named, projects } = subject;
  return {
    ...(countOf(kinds) === 1 ? aboutOneLine(named[0], kinds[0]) : aboutManyLines(subject)),
    severity: named[0].severity,
    count: countOf(projects),
    alertIds: named.map(({ id }) => id),
  };
}
