import { compact } from 'es-toolkit/array/compact';
import { uniq } from 'es-toolkit/array/uniq';
import { ACTIVE_STATUSES, ALERT_STATUSES, UNASSIGNED } from '../../../../rules/alerts';
import { releaseLabel } from '../../../../rules/deploys';
import { isWholeAddress } from '../../../../rules/impact';
import { INGEST } from '../../../../rules/limits';
import { ALERT_STATUS_LOOKS, SEVERITY_LOOKS } from '../../config/alertLooks';
import { useEnvironments, useSeenReleases } from '../../hooks/data/alerts';
import {
  useActiveProjects,
  useIsSolo,
  useMemberName,
  useMembers,
  useProject,
} from '../../hooks/data/workspaces';
import { USUAL_FILTERS } from '../../hooks/ui/useAlertFilters';
import { optionsOf } from '../../utils/options';
import { Pills, RemovableChips } from '../common/Chips';
import { FilterSheet } from '../common/FilterSheet';

const ANY = { value: undefined, label: 'Any' };

const STATUS_PILLS = [
  { value: ACTIVE_STATUSES.join(), label: 'Active' },
  ...optionsOf(ALERT_STATUS_LOOKS),
  { value: ALERT_STATUSES.join(), label: 'All' },
];

export function StatusPills({ status, onChange }) {
  return (
    <Pills
      label="Status"
      options={STATUS_PILLS}
      value={status.join()}
      onChange={(chosen) => onChange(chosen.split(','))}
    />
  );
}

/** The filters that no pill shows, as options named by filter, so that none hides an alert unnoticed. */
export function useFiltersInUse(filters) {
  const { status, severity, projectId, environment, assigneeId, user, release } = filters;
  const project = useProject(projectId);
  const nameOf = useMemberName();
  const labels = (looks, values) => values.map((value) => looks[value].label).join(', ');
  const hasPill = STATUS_PILLS.some(({ value }) => value === status.join());
  return Object.entries({
    user: user && (isWholeAddress(user) ? user : `Customer ${user}`),
    release: release && `Release ${releaseLabel(release)}`,
    status: !hasPill && labels(ALERT_STATUS_LOOKS, status),
    severity: severity && labels(SEVERITY_LOOKS, severity),
    projectId: projectId && (project?.name ?? 'Deleted project'),
    environment,
    assigneeId: assigneeId && (assigneeId === UNASSIGNED ? 'Unassigned' : nameOf(assigneeId)),
  })
    .filter(([, label]) => label)
    .map(([name, label]) => ({ value: name, label }));
}

export const FiltersInUse = ({ inUse, onChange }) => (
  <RemovableChips options={inUse} onRemove={(name) => onChange({ [name]: USUAL_FILTERS[name] })} />
);

export function AlertFilterSheet({ filters, onApply, onClose }) {
  const projects = useActiveProjects().data ?? [];
  const members = useMembers().data ?? [];
  const environments = useEnvironments() ?? [];
  const releases = uniq(compact([filters.release, ...(useSeenReleases() ?? [])]));
  const isSolo = useIsSolo();
  const oneOf = (name, label, options) => ({ name, label, options: [ANY, ...options] });
  const groups = [
    {
      name: 'status',
      label: 'Status',
      multiple: true,
      options: optionsOf(ALERT_STATUS_LOOKS).map(({ tone: _tone, ...option }) => option),
    },
    { name: 'severity', label: 'Severity', multiple: true, options: optionsOf(SEVERITY_LOOKS) },
    projects.length > 1 &&
      oneOf(
        'projectId',
        'Project',
        projects.map(({ id, name }) => ({ value: id, label: name })),
      ),
    environments.length > 0 &&
      oneOf(
        'environment',
        'Environment',
        environments.map((name) => ({ value: name, label: name })),
      ),
    releases.length > 0 &&
      oneOf(
        'release',
        'Release',
        releases.map((name) => ({ value: name, label: name })),
      ),
    !isSolo &&
      oneOf('assigneeId', 'Assignee', [
        { value: UNASSIGNED, label: 'Unassigned' },
        ...members.map(({ userId, label }) => ({ value: userId, label })),
      ]),
    {
      name: 'user',
      label: 'Customer',
      placeholder: 'Id or e-mail address',
      inputMode: 'email',
      maxLength: INGEST.lineLength,
    },
  ];
  return (
    <FilterSheet
      groups={groups.filter(Boolean)}
      value={filters}
      usual={{ ...USUAL_FILTERS, sort: filters.sort, q: filters.q }}
      onApply={(chosen) => onApply({ ...chosen, user: chosen.user?.trim() })}
      onClose={onClose}
    />
  );
}
