import { NONE } from '../../../../rules/items';
import { ITEM_STATUS_LOOKS, PRIORITY_LOOKS } from '../../config/workLooks';
import { useLabels } from '../../hooks/data/items';
import { useAllReleases } from '../../hooks/data/releases';
import { useIsSolo, useMembers, useProfile, useProjects } from '../../hooks/data/workspaces';
import { USUAL_WORK_FILTERS } from '../../hooks/ui/workFilters';
import { optionsOf } from '../../utils/options';
import { FilterSheet } from '../common/FilterSheet';

const oneOf = (name, label, options) => ({
  name,
  label,
  options: [{ value: undefined, label: 'Any' }, ...options],
});

export function WorkFilterSheet({ filters, onApply, onClose }) {
  const { type, sort, q, projectId } = filters;
  const me = useProfile();
  const isSolo = useIsSolo();
  const members = useMembers().data ?? [];
  const projects = (useProjects().data ?? []).filter(
    ({ id, archived }) => !archived || id === projectId,
  );
  const allReleases = useAllReleases();
  const releases = allReleases.filter((held) => !projectId || held.projectId === projectId);
  const labels = [...new Set([...useLabels(projectId), filters.label].filter(Boolean))];

  const prefixOf = (release) =>
    projects.length > 1 ? projects.find(({ id }) => id === release.projectId)?.name : '';
  const projectOptions = projects.map(({ id, name }) => ({ value: id, label: name }));
  const assigneeOptions = [
    { value: me.id, label: 'Me' },
    ...members
      .filter(({ userId }) => userId !== me.id)
      .map(({ userId, label }) => ({ value: userId, label })),
    { value: NONE, label: 'Unassigned' },
  ];
  const releaseOptions = [
    ...releases.map((release) => ({
      value: release.id,
      label: [prefixOf(release), release.version].join(' ').trim(),
    })),
    { value: NONE, label: 'No release' },
  ];
  const labelOptions = labels.map((label) => ({ value: label, label }));

  /** The release of another project would match nothing, and no longer be offered. */
  function apply(chosen) {
    const release = allReleases.find(({ id }) => id === chosen.releaseId);
    const isStray = release && chosen.projectId && release.projectId !== chosen.projectId;
    onApply(isStray ? { ...chosen, releaseId: undefined } : chosen);
  }

  // A filter that is in use is always on show.
  const groups = [
    { name: 'status', label: 'Status', options: optionsOf(ITEM_STATUS_LOOKS), multiple: true },
    { name: 'priority', label: 'Priority', options: optionsOf(PRIORITY_LOOKS), multiple: true },
    (projects.length > 1 || projectId) && oneOf('projectId', 'Project', projectOptions),
    (!isSolo || filters.assigneeId) && oneOf('assigneeId', 'Assignee', assigneeOptions),
    (releases.length > 0 || filters.releaseId) && oneOf('releaseId', 'Release', releaseOptions),
    labels.length > 0 && oneOf('label', 'Label', labelOptions),
  ];
  return (
    <FilterSheet
      groups={groups.filter(Boolean)}
      value={filters}
      usual={{ ...USUAL_WORK_FILTERS, type, sort, q }}
      onApply={apply}
      onClose={onClose}
    />
  );
}
