import { useIsFocused } from '@react-navigation/native';
import { MINUTE } from '../../../../rules/time';
import { enqueueWrite } from '../../services/sync/writeQueue';
import { newId } from '../../utils/ids';
import { useChoice } from '../ui/useChoice';
import { useRead, useRecord, useRecordList } from './reads';
import { useActiveProjects, useProfile, useWorkspaceId, useWorkspacePath } from './workspaces';

// No event tells of a new day, or of sessions and timings that came in.
const REFETCH_EVERY = MINUTE;

/** The project that the Dashboard and Insights show. It is undefined for all of them. */
export function useShownProject() {
  const [chosenId, choose] = useChoice('shownProject');
  const project = useActiveProjects().data?.find(({ id }) => id === chosenId);
  return [project?.id, choose];
}

export const usePeriod = () => useChoice('insightsPeriod', 7);

export const useDashboard = (projectId) =>
  useRead(`${useWorkspacePath()}/dashboard`, {
    params: { projectId },
    watches: ['alert', 'item', 'release', 'project', 'monitor', 'workspace'],
    refetchInterval: REFETCH_EVERY,
  });

export const useInsights = (periodDays, projectId) =>
  useRead(`${useWorkspacePath()}/insights`, {
    params: { periodDays, projectId },
    watches: ['alert', 'item', 'metric', 'project', 'workspace'],
    refetchInterval: REFETCH_EVERY,
    // A tab stays mounted, and a storm should not have it worked out every second, unseen.
    enabled: useIsFocused(),
  });

const REPORT_WATCHES = ['report', 'member', 'project'];

export function useReports() {
  const workspaceId = useWorkspaceId();
  return useRecordList('report', `${useWorkspacePath()}/reports`, {
    includes: (report) => report.workspaceId === workspaceId,
    watches: REPORT_WATCHES,
  });
}

export const useReport = (id) =>
  useRecord('report', id, `/reports/${id}`, { watches: REPORT_WATCHES });

/** Queues a report and resolves to its id. Until it is sent, it shows the figures on screen. */
export function useSaveReport() {
  const workspaceId = useWorkspaceId();
  const profile = useProfile();
  return async (snapshot, projectId = null) => {
    const body = { id: newId(), periodDays: snapshot.periodDays, projectId };
    await enqueueWrite({
      label: `Share a ${snapshot.periodDays}-day report`,
      url: `/workspaces/${workspaceId}/reports`,
      body,
      sentMessage: 'Saved to Reports, where every member can see it',
      kind: 'report',
      create: {
        ...body,
        workspaceId,
        authorId: profile.id,
        authorName: profile.displayName,
        createdAt: new Date().toISOString(),
        snapshot,
      },
    });
    return body.id;
  };
}

export const deleteReport = ({ id, periodDays }) =>
  enqueueWrite({
    label: `Delete a ${periodDays}-day report`,
    method: 'DELETE',
    url: `/reports/${id}`,
    kind: 'report',
    remove: id,
  });
