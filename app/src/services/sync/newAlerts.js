import { ALERT_ORDERS, matchesFilters, needsServer, TREND_HOURS } from '../../../../rules/alerts';
import { severityRank } from '../../../../rules/severity';
import { changeRecords } from './cache/records';
import { findQueries } from './queryClient';
import { alertKeys, partsOf } from './queryKeys';
import { onSocketEvent } from './socket';

// In a storm, the refetch that every event asks for brings the rest.
const MAX_PLACED_BETWEEN_FETCHES = 5;

function comesBefore(alert, other, order) {
  const [a, b] = [alert, other].map((row) => ({
    ...row,
    severityRank: severityRank(row.severity),
  }));
  const [key, direction] = order.find(([name]) => a[name] !== b[name]);
  return a[key] > b[key] === (direction === 'desc');
}

function withRow(rows, alert, { sort, hasMore }) {
  if (rows.some(({ id }) => id === alert.id)) return rows;
  const below = rows.findIndex((row) => comesBefore(alert, row, ALERT_ORDERS[sort]));
  if (below < 0 && hasMore) return rows;
  const at = below < 0 ? rows.length : below;
  const trend = [...Array(TREND_HOURS - 1).fill(0), alert.eventCount];
  return [...rows.slice(0, at), { ...alert, trend, isAheadOfFetch: true }, ...rows.slice(at)];
}

function place(alert) {
  const queryKey = alertKeys.lists(alert.workspaceId);
  for (const query of findQueries({ queryKey, type: 'active' })) {
    const filters = partsOf(query).params;
    const list = query.state.data;
    if (!list || needsServer(filters) || !matchesFilters(alert, filters)) continue;
    if (list.records.filter((row) => row.isAheadOfFetch).length >= MAX_PLACED_BETWEEN_FETCHES)
      continue;
    const shape = { sort: filters.sort, hasMore: Boolean(list.nextCursor) };
    changeRecords(
      'alert',
      (rows) => withRow(rows, alert, shape),
      (other) => other === query,
    );
  }
}

/** Puts each new alert on the open lists that it belongs in, until the returned function is called. */
export const placeNewAlerts = () => onSocketEvent('alert:new', place);
