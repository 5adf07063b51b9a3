import { OPEN_ITEM_STATUSES } from '../../../../rules/items';
import { useChoice } from './useChoice';

export const USUAL_WORK_FILTERS = { status: OPEN_ITEM_STATUSES };

/** The Work tab's filters, which always have a `type` and a `sort`, and a way to replace them. */
export function useWorkFilters() {
  const [chosen, setFilters] = useChoice('workFilters', USUAL_WORK_FILTERS);
  return [{ ...chosen, type: chosen.type ?? 'bug', sort: chosen.sort ?? 'priority' }, setFilters];
}
