import { difference, uniq } from 'es-toolkit/array';
import { IMPACT } from '../../../rules/impact.js';
import { ownCodeOf } from '../../sources/culprit.js';
import { unpack } from '../../sources/packing.js';
import { replaceInSearch } from '../search/entries.js';
import { linesOf } from '../views.js';
import { readAlert, searchEntryOf } from './records.js';

// Where an alert happens: its `places`, the first of which is its `culprit`, and its `ownCode`.

const joined = (lines, limit) => uniq(lines.filter(Boolean)).slice(0, limit).join('\n') || null;

function columnsOf(places, names) {
  return {
    culprit: places.find(Boolean) ?? null,
    places: joined(places, IMPACT.places),
    ownCode: joined(names, IMPACT.codeNames),
  };
}

/** The columns of an alert that has also been `seen` at each `{endpoint, code}`. */
export const placesWith = (alert, seen) =>
  columnsOf(
    [...linesOf(alert.places), ...seen.map(({ endpoint, code }) => endpoint ?? code?.top)],
    [...linesOf(alert.ownCode), ...seen.flatMap(({ code }) => code?.names ?? [])],
  );

/** The columns of the alert that several become. */
export const placesOfAll = (alerts) =>
  columnsOf(
    alerts.flatMap(({ places }) => linesOf(places)),
    alerts.flatMap(({ ownCode }) => linesOf(ownCode)),
  );

export const differsInPlaces = (alert, { places, ownCode }) =>
  places !== alert.places || ownCode !== alert.ownCode;

/** Makes search find an alert by its places, after storing any `columns` that change them. */
export const indexPlaces = (tx, alert, columns) =>
  Promise.all([
    tx.db
      .updateTable('alerts')
      .set({ ...columns, placesChangedAt: tx.clock.now() })
      .where('id', '=', alert.id)
      .execute(),
    replaceInSearch(tx, 'alert', searchEntryOf({ ...alert, ...columns })),
  ]);

const canAdd = (places, place) => places.length < IMPACT.places && !places.includes(place);

/**
 * Adds where an event happened to its alert. Nearly all come from a known place with a known stack,
 * and add nothing.
 */
export function notePlace(grouping, alert, { endpoint, stack, receivedAt }, isNewStack) {
  if (!isNewStack && !(endpoint && canAdd(linesOf(alert.places), endpoint))) return;
  const code = isNewStack ? ownCodeOf(unpack(stack.body)) : null;
  const columns = placesWith(alert, [{ endpoint, code }]);
  if (!differsInPlaces(alert, columns)) return;
  const { isNew } = grouping.touched.get(alert.id);
  const unindexedSince = isNew ? null : (alert.unindexedSince ?? receivedAt);
  grouping.change(alert, { ...columns, unindexedSince });
}

/** Puts the names in a stack that was just mapped where those that were sent had been. */
export async function renameCode(tx, alertId, sentStack, mappedStack) {
  const alert = await readAlert(tx, alertId);
  const [sent, mapped] = [sentStack, mappedStack].map(ownCodeOf);
  const places = linesOf(alert.places).map((place) => (place === sent.top ? mapped.top : place));
  const columns = columnsOf(places.length > 0 ? places : [mapped.top], [
    ...difference(linesOf(alert.ownCode), sent.names),
    ...mapped.names,
  ]);
  if (!differsInPlaces(alert, columns)) return;
  await indexPlaces(tx, alert, { ...columns, version: alert.version + 1 });
  tx.announceAlerts(alert.workspaceId, [{ id: alertId }]);
}
