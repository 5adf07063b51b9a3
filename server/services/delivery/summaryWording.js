import { groupBy, orderBy } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import { severityRank } from '../../../rules/severity.js';
import { cut, oneLine, plural } from '../../../rules/text.js';

const NAMED_IN_SUMMARY = 5;
// What is left of a push's 4,000 bytes holds its other fields.
const BODY_BYTES = 3200;
const ENDINGS = { quiet: ' from your quiet hours', missed: ' that you missed' };

export const short = (text, length) => cut(oneLine(text), length);
export const labelOf = ({ severity }) => `[${severity[0].toUpperCase()}${severity.slice(1)}]`;
const projectOf = ({ projectName }) => short(projectName, 24);
export const placeOf = (alert) => `${projectOf(alert)} · ${short(alert.environment, 20)}`;

/** A subject is one alert, or a flood of `count`. */
export const countOf = (subjects) => sumBy(subjects, ({ count = 1 }) => count);

const figure = (count) => count.toLocaleString('en');
const timesOf = ({ count, isSampled }) =>
  count > 1 ? ` × ${figure(count)}${isSampled ? '+' : ''}` : '';
const lineOf = (alert, times = '') =>
  `${labelOf(alert)} ${short(alert.title, 60)}${times} (${placeOf(alert)})`;
const byProject = (subjects) => Object.values(groupBy(subjects, ({ projectId }) => projectId));

/** One entry for all alerts whose lines would read the same. */
function foldTitles(subjects) {
  const entries = subjects.flatMap((subject) =>
    (subject.titles ?? [{}]).map((title) => ({ ...subject, ...title })),
  );
  const alike = groupBy(entries, (entry) => entry.projectId + lineOf(entry));
  return Object.values(alike).map((group) => ({
    ...group[0],
    count: countOf(group),
    isSampled: group.some(({ isSampled }) => isSampled),
  }));
}

/** The worst come first. Within a severity projects take turns, each with its commonest titles. */
function chooseNamed(subjects) {
  const inTurns = byProject(foldTitles(subjects)).flatMap((own) =>
    orderBy(own, [({ severity }) => severityRank(severity), 'count'], ['desc', 'desc']).map(
      (entry, turn) => ({ ...entry, turn }),
    ),
  );
  return inTurns
    .sort((a, b) => severityRank(b.severity) - severityRank(a.severity) || a.turn - b.turn)
    .slice(0, NAMED_IN_SUMMARY);
}

/** How many alerts have no line and, within `room` bytes, of which projects they are. */
function restLine(subjects, named, room) {
  const projects = byProject(subjects);
  const rest = projects
    .map((own) => {
      const shown = named.filter(({ projectId }) => projectId === own[0].projectId);
      return { name: projectOf(own[0]), count: countOf(own) - countOf(shown) };
    })
    .filter(({ count }) => count > 0);
  if (rest.length === 0) return [];
  const start = `and ${figure(countOf(rest))} more`;
  if (projects.length === 1) return [start];
  const parts = [];
  let left = room;
  for (const { name, count } of rest) {
    const part = `${figure(count)} in ${name}`;
    left -= Buffer.byteLength(JSON.stringify(part));
    if (left < 0) break;
    parts.push(part);
  }
  const unlisted = rest.length - parts.length;
  if (unlisted > 0) parts.push(`the rest in ${plural(unlisted, 'other project')}`);
  return [`${start}: ${parts.join(', ')}`];
}

/** Words several alerts of one workspace, which come worst first. */
export function wordSummary(subjects, bundle) {
  const named = chooseNamed(subjects);
  const lines = named.map((one) => lineOf(one, timesOf(one)));
  const room = BODY_BYTES - Buffer.byteLength(JSON.stringify(lines));
  return {
    kind: 'summary',
    title: `${labelOf(subjects[0])} ${plural(countOf(subjects), 'alert')}${ENDINGS[bundle] ?? ''}`,
    body: [...lines, ...restLine(subjects, named, room)].join('\n'),
    path: `workspaces/${subjects[0].workspaceId}/alerts`,
  };
}
