import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { Meta } from '../../components/common/Facts';
import { IconButton } from '../../components/common/IconButton';
import { Column, Row } from '../../components/common/Layout';
import { GroupRow, RowGroup } from '../../components/common/RowGroup';
import { StackScreen } from '../../components/common/Screen';
import { Loaded } from '../../components/common/States';
import { NotSentTag, Tag } from '../../components/common/Tag';
import { Text } from '../../components/common/Text';
import { MonitorFacts } from '../../components/monitors/MonitorFacts';
import { MonitorRecord } from '../../components/monitors/MonitorRecord';
import { PingCard } from '../../components/monitors/PingCard';
import { MONITOR_KIND_LOOKS, MONITOR_STATUS_LOOKS } from '../../config/monitorLooks';
import {
  setPaused,
  useDeleteMonitor,
  useMonitor,
  useMonitorResults,
} from '../../hooks/data/monitors';
import { useCan, useFollowWorkspace, useProject } from '../../hooks/data/workspaces';
import { useGoBack } from '../../hooks/ui/useGoBack';
import { useNow } from '../../hooks/ui/useNow';
import { describeStatus, statusOf } from '../../utils/monitorWords';

function Summary({ monitor, project, onOpenAlert }) {
  const now = useNow();
  const status = statusOf(monitor, project);
  const kind = MONITOR_KIND_LOOKS[monitor.kind];
  return (
    <Card>
      <Row wrap>
        <Tag {...MONITOR_STATUS_LOOKS[status]} />
        <NotSentTag record={monitor} />
        <Meta icon={kind.icon}>{[kind.label, project?.name].filter(Boolean).join(' · ')}</Meta>
      </Row>
      <Column gap={4}>
        <Text variant="detailTitle">{monitor.name}</Text>
        <Text color="secondary">{describeStatus(status, monitor, now)}</Text>
      </Column>
      {status === 'down' && <Button label="Open its alert" onPress={onOpenAlert} />}
    </Card>
  );
}

function Management({ monitor }) {
  const remove = useDeleteMonitor(monitor, useGoBack());
  return (
    <RowGroup>
      <GroupRow
        icon={monitor.paused ? 'play' : 'pause'}
        label={monitor.paused ? 'Resume' : 'Pause'}
        detail={monitor.paused ? undefined : 'No alerts and no uptime until you resume'}
        trailing={false}
        onPress={() => setPaused(monitor, !monitor.paused)}
      />
      <GroupRow
        danger
        icon="trash-outline"
        label="Delete monitor"
        trailing={false}
        onPress={remove.run}
      />
    </RowGroup>
  );
}

export function MonitorDetailScreen({ route, navigation }) {
  const { id } = route.params;
  const query = useMonitor(id);
  const results = useMonitorResults(id);
  const project = useProject(query.data?.projectId);
  const canManage = useCan('manageProjects') && project?.archived === false;
  useFollowWorkspace(query.data?.workspaceId);
  const edit = canManage && (
    <IconButton
      icon="create-outline"
      label="Edit monitor"
      onPress={() => navigation.navigate('MonitorEdit', { id })}
    />
  );
  return (
    <StackScreen title="Monitor" actions={edit}>
      <Loaded query={query} what="This monitor">
        {(monitor) => (
          <>
            <Summary
              monitor={monitor}
              project={project}
              onOpenAlert={() => navigation.navigate('AlertDetail', { id: monitor.alertId })}
            />
            <Loaded query={results}>
              {({ data, uptime }) => <MonitorRecord results={data} uptime={uptime} />}
            </Loaded>
            {monitor.kind === 'heartbeat' && <PingCard monitor={monitor} canManage={canManage} />}
            <MonitorFacts monitor={monitor} />
            {canManage && <Management monitor={monitor} />}
          </>
        )}
      </Loaded>
    </StackScreen>
  );
}
