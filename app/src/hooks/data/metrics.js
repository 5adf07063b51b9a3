import { metricLabel, settledPoint } from '../../../../rules/metrics';
import { enqueueEdit, enqueueWrite } from '../../services/sync/writeQueue';
import { formatMeasure } from '../../utils/format';
import { newId } from '../../utils/ids';
import { useRecord, useRecordList } from './reads';
import { useActiveProjects, useWorkspacePath } from './workspaces';

export function useMetricPoints({ projectId, q }) {
  const projects = useActiveProjects().data ?? [];
  const listedIds = projectId ? [projectId] : projects.map(({ id }) => id);
  return useRecordList('metric', `${useWorkspacePath()}/metrics`, {
    params: { projectId, q },
    includes: (point) => listedIds.includes(point.projectId),
  });
}

export const useMetricPoint = (id) => useRecord('metric', id, `/metrics/${id}`);

const describe = (point) => `${metricLabel(point)} ${formatMeasure(point.value, point.unit)}`;

/** Only the server knows whether the day has a value already, so the user is asked once it says so. */
const sparingOthers = (url) => ({
  url: `${url}?replace=false`,
  reapplyUrl: url,
  reapplyLabel: 'Replace it',
});

export function addMetricPoint(projectId, fields) {
  const body = { id: newId(), ...settledPoint(fields) };
  return enqueueWrite({
    label: `Add ${describe(body)}`,
    ...sparingOthers(`/projects/${projectId}/metrics`),
    body,
    kind: 'metric',
    create: { ...body, projectId, source: 'manual' },
  });
}

export function editMetricPoint(point, fields) {
  const values = settledPoint(fields);
  return enqueueEdit({
    label: `Save ${describe(values)}`,
    ...sparingOthers(`/metrics/${point.id}`),
    kind: 'metric',
    record: point,
    values,
  });
}

export const deleteMetricPoint = (point) =>
  enqueueWrite({
    label: `Delete ${describe(point)}`,
    method: 'DELETE',
    url: `/metrics/${point.id}`,
    kind: 'metric',
    remove: point.id,
  });
