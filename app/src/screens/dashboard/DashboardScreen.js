import { TabScreen } from '../../components/common/Screen';
import { Column } from '../../components/common/Layout';
import { Loaded } from '../../components/common/States';
import { TwoColumns } from '../../components/common/TwoColumns';
import { ConnectCard } from '../../components/connect/ConnectCard';
import { ErrorsCard } from '../../components/dashboard/ErrorsCard';
import { NoProjects } from '../../components/dashboard/NoProjects';
import { ProjectHealth } from '../../components/dashboard/ProjectHealth';
import { ProjectPicker } from '../../components/dashboard/ProjectPicker';
import { SwitchWorkspace } from '../../components/dashboard/SwitchWorkspace';
import { Tiles } from '../../components/dashboard/Tiles';
import { Trouble } from '../../components/dashboard/Trouble';
import { OnCallCard, useOwnReachWarning } from '../../components/onCall/OnCallNow';
import { PushNotices } from '../../components/push/PushNotices';
import { useDashboard, useShownProject } from '../../hooks/data/insights';
import { useActiveProjects, useWorkspace, useWorkspaceId } from '../../hooks/data/workspaces';
import { useCountedLists } from '../../hooks/ui/useCountedLists';
import { useHandling } from '../../hooks/ui/useHandling';
import { useIsWide } from '../../hooks/ui/useIsWide';
import { SPACE } from '../../theme/tokens';

function Cards({ dashboard, projectId, projects }) {
  const lists = useCountedLists(projectId);
  // One warning is enough, though a member with some reach may still be asked for permission.
  const warning = useOwnReachWarning();
  return (
    <TwoColumns
      fit={useIsWide()}
      first={
        <>
          <Tiles dashboard={dashboard} lists={lists} />
          <OnCallCard />
          {projects.map((project) => (
            <ConnectCard key={project.id} project={project} />
          ))}
        </>
      }
      second={
        <>
          {warning !== 'never' && <PushNotices mentionsChannels={!warning} />}
          <ProjectHealth
            projects={dashboard.projects}
            onOpen={(health) => lists.openAlerts({ projectId: health.projectId })}
          />
          <ErrorsCard days={dashboard.errorsByDay} onPress={lists.openErrors} />
        </>
      }
    />
  );
}

function Overview({ projects }) {
  const workspaceId = useWorkspaceId();
  const [projectId] = useShownProject();
  const query = useDashboard(projectId);
  // A touch on any card holds the alerts above it, which would otherwise push that card away.
  const { isHandled, inputs } = useHandling();
  const scope = {
    projectId,
    projects: projects.filter(({ id }) => !projectId || id === projectId),
  };
  return (
    <>
      <ProjectPicker />
      <Column gap={SPACE.cards} {...inputs}>
        <Trouble key={projectId ?? workspaceId} {...scope} dashboard={query} isHeld={isHandled} />
        <Loaded query={query}>{(dashboard) => <Cards dashboard={dashboard} {...scope} />}</Loaded>
      </Column>
    </>
  );
}

export function DashboardScreen() {
  return (
    <TabScreen title={useWorkspace()?.name} actions={<SwitchWorkspace />} wide={useIsWide()}>
      <Loaded query={useActiveProjects()}>
        {(projects) => (projects.length > 0 ? <Overview projects={projects} /> : <NoProjects />)}
      </Loaded>
    </TabScreen>
  );
}
