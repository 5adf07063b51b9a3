import { GroupRow, RowGroup } from '../../components/common/RowGroup';
import { StackScreen } from '../../components/common/Screen';
import { Loaded } from '../../components/common/States';
import { BuildsCard } from '../../components/connect/BuildsCard';
import { GuideCard } from '../../components/connect/GuideCard';
import { KeyCard } from '../../components/connect/KeyCard';
import { Refusals } from '../../components/connect/Refusals';
import { StatusCard } from '../../components/connect/StatusCard';
import { useConnection } from '../../hooks/data/connect';
import { useProjectById } from '../../hooks/data/projects';
import { useFollowWorkspace } from '../../hooks/data/workspaces';

function Connection({ project, connection, onMonitors }) {
  const { publicUrl, lastEventAt, oldKeyUsedAt, lastUpload, refusals } = connection;
  const hasRefusals = refusals.length > 0;
  return (
    <>
      <StatusCard project={project} lastEventAt={lastEventAt} />
      {hasRefusals && <Refusals refusals={refusals} />}
      {!project.archived && (
        <>
          <KeyCard project={project} oldKeyUsedAt={oldKeyUsedAt} />
          <GuideCard projectId={project.id} publicUrl={publicUrl} />
          <RowGroup>
            <GroupRow
              icon="pulse-outline"
              label="Monitors"
              detail="Hear when a job goes silent or a site goes down"
              onPress={onMonitors}
            />
          </RowGroup>
          <BuildsCard projectId={project.id} publicUrl={publicUrl} lastUpload={lastUpload} />
        </>
      )}
      {!hasRefusals && <Refusals refusals={refusals} />}
    </>
  );
}

export function ConnectScreen({ route, navigation }) {
  const { projectId } = route.params;
  const project = useProjectById(projectId);
  const connection = useConnection(projectId);
  useFollowWorkspace(project.data?.workspaceId);
  return (
    <StackScreen title="Connect">
      <Loaded query={project.data ? connection : project} what="This project">
        {() => (
          <Connection
            project={project.data}
            connection={connection.data}
            onMonitors={() => navigation.navigate('Monitors', { projectId })}
          />
        )}
      </Loaded>
    </StackScreen>
  );
}
