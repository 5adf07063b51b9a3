import { useEffect } from 'react';
import { PAGE_SIZE } from '../../../../rules/limits';
import { highestVersionFirst } from '../../../../rules/releases';
import { useSession } from '../../services/session/session';
import { enqueueEdit, enqueueWrite } from '../../services/sync/writeQueue';
import { newId } from '../../utils/ids';
import { useRecord, useRecordList } from './reads';
import { useProjects, useWorkspacePath } from './workspaces';

// A release's figures come from its items.
const WITH_PROGRESS = ['release', 'item'];

/** Sorted again here, so that a release that is not sent yet stands in its place. */
function useReleaseList(params, watches, options) {
  const projectIds = useProjects().data?.map(({ id }) => id) ?? [];
  const list = useRecordList('release', `${useWorkspacePath()}/releases`, {
    params,
    includes: (release) => !params.projectId || release.projectId === params.projectId,
    watches: [...watches, 'project'],
    ...options,
  });
  const byProject = (a, b) => projectIds.indexOf(a.projectId) - projectIds.indexOf(b.projectId);
  return { ...list, data: list.data && highestVersionFirst(list.data).sort(byProject) };
}

export const useReleases = (projectId) => useReleaseList({ projectId }, WITH_PROGRESS);

/** Every release, for pickers and names. One list serves them all, so that it is there offline. */
export function useAllReleases() {
  const { data, hasMore, error, loadMore } = useReleaseList({ limit: PAGE_SIZE.max }, ['release'], {
    isLookup: true,
  });
  useEffect(() => {
    if (hasMore && !error) loadMore();
  });
  return data ?? [];
}

export const useRelease = (id) =>
  useRecord('release', id, `/releases/${id}`, { watches: WITH_PROGRESS });

export function createRelease({ projectId, ...fields }) {
  const id = newId();
  return enqueueWrite({
    label: `Create release ${fields.version}`,
    url: `/projects/${projectId}/releases`,
    body: { ...fields, id },
    kind: 'release',
    create: {
      ...fields,
      id,
      workspaceId: useSession.getState().workspaceId,
      projectId,
      revision: 0,
      progress: 0,
      itemCount: 0,
      doneCount: 0,
      itemsByStatus: {},
      openBugsBySeverity: {},
    },
  });
}

export const editRelease = (release, values) =>
  enqueueEdit({
    label: `Edit release ${release.version}`,
    url: `/releases/${release.id}`,
    kind: 'release',
    record: release,
    values,
  });
