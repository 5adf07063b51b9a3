import { useCallback } from 'react';
import { ACTIVE_STATUSES, ALERT_STATUSES } from '../../../../rules/alerts';
import { useChoice } from './useChoice';

export const USUAL_FILTERS = { status: ACTIVE_STATUSES, sort: 'severity' };

const NONE_CHOSEN = {};

const isGiven = ([, value]) => value?.length > 0;

/** The Alerts tab's filters and sort, which are kept between visits, and a way to change some. */
export function useAlertFilters() {
  const [chosen, choose] = useChoice('alertFilters', NONE_CHOSEN);
  const given = { ...USUAL_FILTERS, ...chosen };
  const filters = {
    ...Object.fromEntries(Object.entries(given).filter(isGiven)),
    // In one order, so that equal filters share a cached list. No status ticked means any.
    status: ALERT_STATUSES.filter(
      (status) => !given.status.length || given.status.includes(status),
    ),
  };
  return {
    filters,
    change: useCallback((changes) => choose({ ...chosen, ...changes }), [choose, chosen]),
    replace: choose,
  };
}
