import { useCallback, useState } from 'react';
import { standsAsAt } from '../../../../rules/alerts';

// What is picked is `{seen, all}`. `seen` has each chosen alert as it was when chosen, by id. After
// "Select all" of more than is loaded, `all` is the list as it was then: `{asOf, total, except}`.

const NONE = { seen: new Map() };

const wasInAll = ({ seen, all }, alert) => seen.has(alert.id) || standsAsAt(alert, all.asOf);

const includes = (picked, alert) =>
  picked.all
    ? wasInAll(picked, alert) && !picked.all.except.has(alert.id)
    : picked.seen.has(alert.id);

function toggled(picked, alert) {
  if (!picked.all) {
    const seen = new Map(picked.seen);
    if (!seen.delete(alert.id)) seen.set(alert.id, alert);
    return { seen };
  }
  if (!wasInAll(picked, alert)) return picked;
  const except = new Set(picked.all.except);
  if (!except.delete(alert.id)) except.add(alert.id);
  return { ...picked, all: { ...picked.all, except } };
}

// The times of an alert that is not sent yet are the device's.
const isWorseThan = (seen, alert) => seen && !seen.notSent && alert.escalatedAt > seen.escalatedAt;

/**
 * What an action is given: the `count` chosen, and those loaded `alerts` of them that have neither
 * left the list nor got worse. If more are chosen than loaded, `beyond` is `{filter, except, asOf}`.
 */
export function describeSelection(picked, { rows, hasMore }, { sort: _sort, ...filter }) {
  const { seen, all } = picked;
  const alerts = rows
    .filter(({ alert, hasLeft }) => !hasLeft && includes(picked, alert))
    .map(({ alert }) => alert)
    .filter((alert) => !isWorseThan(seen.get(alert.id), alert));
  if (all) {
    const beyond = { filter, except: [...all.except], asOf: all.asOf };
    return { count: all.total - all.except.size, alerts, beyond };
  }
  const shownIds = new Set(rows.map(({ id }) => id));
  const onLaterPages = hasMore ? [...seen.values()].filter(({ id }) => !shownIds.has(id)) : [];
  return { count: seen.size, alerts: [...alerts, ...onLaterPages] };
}

/** Alerts picked from a list, which stay the set that they were. `picked` is null outside selection. */
export function useAlertSelection() {
  const [picked, setPicked] = useState(null);

  function selectAll({ rows, hasMore, asOf, total }) {
    const present = rows.filter(({ hasLeft }) => !hasLeft);
    const seen = new Map(present.map(({ id, alert }) => [id, alert]));
    setPicked({ seen, all: hasMore ? { asOf, total, except: new Set() } : undefined });
  }

  return {
    picked,
    has: (alert) => includes(picked, alert),
    toggle: useCallback((alert) => setPicked((before) => toggled(before ?? NONE, alert)), []),
    selectAll,
    selectNone: () => setPicked(NONE),
    end: () => setPicked(null),
  };
}
