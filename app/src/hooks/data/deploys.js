import { blameDeploy, onsetOf } from '../../../../rules/deploys';
import { PAGE_SIZE } from '../../../../rules/limits';
import { api } from '../../services/sync/http';
import { confirm } from '../../services/ui/confirm';
import { useRead, useRecordList } from './reads';
import { useAction } from './useAction';
import { useWorkspacePath } from './workspaces';

const changes = ['deployToken'];
const rowsOf = (reply) => reply.data;

export const useDeployTokens = (projectId) =>
  useRead(`/projects/${projectId}/deploy-tokens`, { watches: changes, select: rowsOf });

export const useCreateDeployToken = (projectId, onDone) =>
  useAction((name) => api.post(`/projects/${projectId}/deploy-tokens`, { name }), {
    inline: true,
    changes,
    onDone,
  });

export const useRevokeDeployToken = () =>
  useAction(
    async ({ id, name }) => {
      const agreed = await confirm({
        title: `Revoke “${name}”?`,
        message: 'Builds that use it can no longer upload. The maps that they sent stay.',
        action: 'Revoke',
      });
      if (agreed) await api.delete(`/deploy-tokens/${id}`);
    },
    { changes },
  );

function useDeployList(path, params, enabled) {
  const options = { params, enabled, watches: ['deploy'], select: rowsOf };
  return useRead(`${path}/deploys`, options).data ?? [];
}

/** The latest deploys of one project, or of all. */
export const useDeploys = (projectId) =>
  useDeployList(useWorkspacePath(), { projectId, limit: PAGE_SIZE.max });

/** Those of an alert's environment, and the `blame` of one that it closely followed. */
export function useAlertDeploys(alert) {
  const { workspaceId, projectId, environment } = alert;
  const path = `/workspaces/${workspaceId}`;
  const deploys = useDeployList(path, { projectId, environment, limit: PAGE_SIZE.max });
  const before = new Date(onsetOf(alert)).toISOString();
  const isOlder = deploys.length === PAGE_SIZE.max && deploys.at(-1).at > before;
  const older = useDeployList(path, { projectId, environment, before, limit: 1 }, isOlder);
  return { deploys, blame: blameDeploy(alert, [...deploys, ...older]) };
}

/** Those that are new or back in a release. `firstPage` has their `total`, and how many are `active`. */
export const useReleaseAlerts = (id) =>
  useRecordList('alert', `/releases/${id}/alerts`, {
    params: { limit: 5 },
    watches: ['alert', 'release'],
  });
