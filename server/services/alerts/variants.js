import { LENGTHS, REGRESSION_WINDOW } from '../../../rules/limits.js';
import { cut, oneLine } from '../../../rules/text.js';
import { runReusing } from '../../db/reuse.js';
import { shortHash } from '../../sources/grouping/keys.js';

// The guard for what the masking rules miss: once a place has opened several alerts whose messages
// differ in the same word or two, later variants share one.

export const VARIES = '<varies>';

// With no frames, only the message shows that the place is the same, so it takes more to convince.
const WITH_FRAMES = { alerts: 4, varying: 2, fixed: 2 };
const WITHOUT_FRAMES = { alerts: 10, varying: 1, fixed: 4 };
const MAX_WORDS = 100;
const COMPARED = 40;

/** Empty for an event that the guard leaves alone. Codes and names from the code never vary. */
export function shapeKeyOf({ environment, basis }) {
  const words = basis?.isGuarded ? basis.pattern.split(' ') : [];
  if (words.length <= WITH_FRAMES.fixed || words.length > MAX_WORDS) return '';
  const place = basis.frames.length > 0 ? basis.frames : [words[0]];
  return shortHash([environment, basis.type, basis.kept, words.length, ...place].join('\n'));
}

async function findAlike({ db }, projectId, shapeKey) {
  const rows = await runReusing(db, 'alike', [projectId, shapeKey, COMPARED], () =>
    db
      .selectFrom('alert_origins')
      .select(['groupKey', 'varies', 'openedAt', 'basis'])
      .where('projectId', '=', projectId)
      .where('shapeKey', '=', shapeKey)
      .orderBy('varies', 'desc')
      .orderBy('openedAt', 'desc')
      .limit(COMPARED),
  );
  return rows.map(({ basis, ...row }) => ({ ...row, words: JSON.parse(basis).pattern.split(' ') }));
}

const differences = (words, others) => [...words.keys()].filter((at) => words[at] !== others[at]);

/** The event's words with `VARIES` where enough of the `alike` differ from them, if they do. */
function generalise(words, alike, { basis, receivedAt }) {
  const needed = basis.frames.length > 0 ? WITH_FRAMES : WITHOUT_FRAMES;
  const most = Math.min(needed.varying, words.length - needed.fixed, (words.length - 1) / 2);
  const near = alike
    .filter(({ varies, openedAt }) => !varies && receivedAt - openedAt <= REGRESSION_WINDOW)
    .map((other) => differences(words, other.words))
    .filter(({ length }) => length > 0 && length <= most)
    .sort((a, b) => a.length - b.length);
  const isWithin = (places) => (other) => other.every((at) => places.includes(at));
  const varying = near.find((places) => near.filter(isWithin(places)).length >= needed.alerts);
  return varying && words.map((word, at) => (varying.includes(at) ? VARIES : word));
}

function sharedAlertOf(event, shapeKey, alike) {
  const { groupKey, basis, receivedAt: openedAt } = event;
  // It has had an alert of its own, as has a part that a member split off.
  if (alike.some((other) => other.groupKey === groupKey)) return undefined;
  const words = basis.pattern.split(' ');
  const fits = (other) => differences(words, other.words).every((at) => other.words[at] === VARIES);
  const known = alike.find((other) => other.varies && fits(other));
  if (known) return known;

  const general = generalise(words, alike, event);
  const shared = general && {
    groupKey: shortHash(`${shapeKey}\n${general.join(' ')}`),
    varies: 1,
    words: general,
  };
  alike.unshift(shared ?? { groupKey, openedAt, words });
  alike.length = Math.min(alike.length, 2 * COMPARED);
  return shared;
}

/** Of events that would each open an alert, those that should share one: what to change in each. */
export async function findVariants(tx, projectId, events) {
  const shaped = events.map((event) => [event, shapeKeyOf(event)]).filter(([, key]) => key);
  const shapeKeys = [...new Set(shaped.map(([, key]) => key))];
  const alikeOf = new Map(
    await Promise.all(shapeKeys.map(async (key) => [key, await findAlike(tx, projectId, key)])),
  );
  const variants = new Map();
  for (const [event, shapeKey] of shaped) {
    const shared = sharedAlertOf(event, shapeKey, alikeOf.get(shapeKey));
    if (!shared) continue;
    const pattern = shared.words.join(' ');
    const hasOwnTitle = !oneLine(event.message).startsWith(event.title.slice(0, 40));
    variants.set(event, {
      groupKey: shared.groupKey,
      fingerprint: shared.groupKey,
      title: hasOwnTitle ? event.title : cut(pattern, LENGTHS.title.max),
      basis: { ...event.basis, pattern, varies: true },
    });
  }
  return variants;
}

/** The row that keeps what an alert's fingerprint was derived from. */
export function originOf(alert, event) {
  const { address, pattern, type, frames, varies } = event.basis;
  return {
    id: alert.id,
    alertId: alert.id,
    projectId: alert.projectId,
    groupKey: event.groupKey,
    shapeKey: shapeKeyOf(event),
    varies: Number(Boolean(varies)),
    openedAt: event.receivedAt,
    basis: JSON.stringify({ address, pattern, type, frames }),
  };
}
