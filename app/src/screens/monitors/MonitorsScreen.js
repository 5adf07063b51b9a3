import { plural } from '../../../../rules/text';
import { SectionLabel } from '../../components/common/Card';
import { IconButton } from '../../components/common/IconButton';
import { Column } from '../../components/common/Layout';
import { Notice } from '../../components/common/Notice';
import { StackScreen } from '../../components/common/Screen';
import { EmptyState, Loaded } from '../../components/common/States';
import { MonitorRow } from '../../components/monitors/MonitorRow';
import { MONITOR_STATUS_LOOKS } from '../../config/monitorLooks';
import { useMonitors } from '../../hooks/data/monitors';
import { useCan, useProject } from '../../hooks/data/workspaces';
import { SPACE } from '../../theme/tokens';
import { statusOf } from '../../utils/monitorWords';

// A job that runs keeps its place among those that are up.
const rankOf = (status) =>
  Object.keys(MONITOR_STATUS_LOOKS).indexOf(status === 'running' ? 'up' : status);

function MonitorList({ monitors, project, onOpen }) {
  const rows = monitors
    .map((monitor) => ({ monitor, status: statusOf(monitor, project) }))
    .sort(
      (a, b) => rankOf(a.status) - rankOf(b.status) || a.monitor.name.localeCompare(b.monitor.name),
    );
  const down = rows.filter(({ status }) => status === 'down').length;
  const heading = [project?.name, plural(rows.length, 'monitor'), down > 0 && `${down} down`];
  return (
    <Column gap={SPACE.list}>
      <SectionLabel>{heading.filter(Boolean).join(' · ')}</SectionLabel>
      {rows.map((row) => (
        <MonitorRow key={row.monitor.id} {...row} onPress={() => onOpen(row.monitor)} />
      ))}
    </Column>
  );
}

export function MonitorsScreen({ route, navigation }) {
  const { projectId } = route.params;
  const project = useProject(projectId);
  const monitors = useMonitors(projectId);
  const canAdd = useCan('manageProjects') && project?.archived === false;
  const add = {
    label: 'Add a monitor',
    onPress: () => navigation.navigate('MonitorEdit', { projectId }),
  };
  const empty = (
    <EmptyState
      icon="pulse"
      title="No monitors yet"
      message={`${canAdd ? 'Add one' : 'The owner can add one'} to hear when a job stops running or a site stops answering.`}
      action={canAdd ? add : undefined}
    />
  );
  return (
    <StackScreen title="Monitors" actions={canAdd && <IconButton icon="add" {...add} />}>
      {project?.archived && (
        <Notice icon="archive-outline">
          This project is archived, so its monitors are paused.
        </Notice>
      )}
      <Loaded query={monitors} what="This project">
        {(list) =>
          list.length === 0 ? (
            empty
          ) : (
            <MonitorList
              monitors={list}
              project={project}
              onOpen={({ id }) => navigation.navigate('MonitorDetail', { id })}
            />
          )
        }
      </Loaded>
    </StackScreen>
  );
}
