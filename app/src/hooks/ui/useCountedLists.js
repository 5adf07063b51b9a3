import { useNavigation } from '@react-navigation/native';
import { create } from 'zustand';
import { ACTIVE_STATUSES } from '../../../../rules/alerts';
import { OPEN_ITEM_STATUSES } from '../../../../rules/items';
import { SPARKLINE_DAYS } from '../../../../rules/projectHealth';
import { usePeriod } from '../data/insights';
import { useChoice } from './useChoice';

/** How often the Dashboard has opened each tab. As part of a list's `key`, it starts at the top. */
export const useOpenings = create(() => ({}));

/** Opens the lists that the Dashboard counts. Earlier filters go, so that the numbers agree. */
export function useCountedLists(projectId) {
  const navigation = useNavigation();
  const [, setAlertFilters] = useChoice('alertFilters');
  const [, setWorkFilters] = useChoice('workFilters');
  const [, setPeriod] = usePeriod();

  function open(tab, choose, choice) {
    choose(choice);
    useOpenings.setState((openings) => ({ [tab]: (openings[tab] ?? 0) + 1 }));
    navigation.navigate(tab);
  }

  return {
    openAlerts: (filters) =>
      open('Alerts', setAlertFilters, { status: ACTIVE_STATUSES, projectId, ...filters }),
    openBugs: (filters) =>
      open('Work', setWorkFilters, {
        type: 'bug',
        status: OPEN_ITEM_STATUSES,
        projectId,
        ...filters,
      }),
    openTasks: () =>
      open('Work', setWorkFilters, { type: 'task', status: ['in_progress'], projectId }),
    openErrors: () => open('Insights', setPeriod, SPARKLINE_DAYS),
  };
}
