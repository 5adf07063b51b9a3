import { difference, groupBy, uniq, uniqBy } from 'es-toolkit/array';
import { isOldRelease, releaseKey } from '../../../rules/oldReleases.js';
import { insertNewRows } from '../../db/insertRows.js';
import { bestMatches } from './grouping.js';

// Of each, the latest. They bound what a sender that makes up a release for every event can cost.
const SEEN_RELEASES = 200;
const DEPLOYS = 1000;

const readSeen = async ({ db }, alert) => {
  const rows = await db
    .selectFrom('alert_releases')
    .select('release')
    .where('alertId', '=', alert.id)
    .where('firstSeen', '<=', alert.resolvedAt)
    .orderBy('firstSeen', 'desc')
    .limit(SEEN_RELEASES)
    .execute();
  return rows.map(({ release }) => release);
};

/** By release, when a project had its first event and its first deploy of it. */
async function readBeginnings({ db }, projectId, keys) {
  const [events, deploys] = await Promise.all([
    db
      .selectFrom('alert_releases')
      .select((eb) => ['release', eb.fn.min('firstSeen').as('at')])
      .where('projectId', '=', projectId)
      .where('release', 'in', keys)
      .groupBy('release')
      .execute(),
    db
      .selectFrom('deploys')
      .select(['release', 'at'])
      .where('projectId', '=', projectId)
      .orderBy('at', 'desc')
      .limit(DEPLOYS)
      .execute(),
  ]);
  const byRelease = (rows) => new Map(rows.map(({ release, at }) => [releaseKey(release), at]));
  return { events: byRelease(events), deploys: byRelease(deploys) };
}

async function markForAlert(tx, alert, events) {
  const seen = await readSeen(tx, alert);
  const sent = events.map(({ release }) => releaseKey(release));
  const unseen = difference(uniq(sent), seen);
  const first =
    unseen.length > 0 && (await readBeginnings(tx, alert.projectId, [...seen, ...unseen]));
  const knownSince = (key) =>
    Math.min(first.events.get(key) ?? Infinity, first.deploys.get(key) ?? Infinity);
  const newer = unseen.filter((key) => {
    const firstDeployedAt = first.deploys.get(key);
    return !isOldRelease(key, { seen, resolvedAt: alert.resolvedAt, knownSince, firstDeployedAt });
  });
  events.forEach((event, index) => (event.isOfOldRelease = !newer.includes(sent[index])));
}

/** Marks `isOfOldRelease` those routed events whose alert was resolved in a release after theirs. */
export async function markOldReleases(tx, events, alerts) {
  if (!alerts.some(({ inNextRelease }) => inNextRelease)) return;
  const matches = bestMatches(alerts);
  // A source that reports a state is failing now, whatever its release.
  const inQuestion = events.filter(
    ({ leadsTo, release, occurrence }) =>
      release && !occurrence && matches.get(leadsTo)?.inNextRelease,
  );
  await Promise.all(
    Object.entries(groupBy(inQuestion, ({ leadsTo }) => leadsTo)).map(([key, own]) =>
      markForAlert(tx, matches.get(key), own),
    ),
  );
}

/** Stores sightings, `{alertId, release, firstSeen}`, that are the first of their release. */
export function saveSightings({ db }, projectId, sightings) {
  const rows = sightings.map((one) => ({ ...one, projectId, release: releaseKey(one.release) }));
  const distinct = uniqBy(rows, ({ alertId, release }) => alertId + release);
  return insertNewRows(db, 'alert_releases', distinct);
}
