import { TabScreen } from '../../components/common/Screen';
import { Loaded } from '../../components/common/States';
import { ConnectCard } from '../../components/connect/ConnectCard';
import { ErrorsCard } from '../../components/dashboard/ErrorsCard';
import { NoProjects } from '../../components/dashboard/NoProjects';
import { ProjectHealth } from '../../components/dashboard/ProjectHealth';
import { ProjectPicker } from '../../components/dashboard/ProjectPicker';
import { SwitchWorkspace } from '../../components/dashboard/SwitchWorkspace';
import { Tiles } from '../../components/dashboard/Tiles';
import { OnCallCard } from '../../components/onCall/OnCallNow';
import { PushNotices } from '../../components/push/PushNotices';
import { useDashboard, useShownProject } from '../../hooks/data/insights';
import { useActiveProjects, useWorkspace } from '../../hooks/data/workspaces';
import { useCountedLists } from '../../hooks/ui/useCountedLists';

function Overview({ projects }) {
  const [projectId] = useShownProject();
  const lists = useCountedLists(projectId);
  const shown = projects.filter(({ id }) => !projectId || id === projectId);
  return (
    <>
      <ProjectPicker />
      <Loaded query={useDashboard(projectId)}>
        {(dashboard) => (
          <>
            <Tiles dashboard={dashboard} lists={lists} />
            <OnCallCard />
            {shown.map((project) => (
              <ConnectCard key={project.id} project={project} />
            ))}
            <PushNotices />
            <ProjectHealth
              projects={dashboard.projects}
              onOpen={(health) => lists.openAlerts({ projectId: health.projectId })}
            />
            <ErrorsCard days={dashboard.errorsByDay} onPress={lists.openErrors} />
          </>
        )}
      </Loaded>
    </>
  );
}

export function DashboardScreen() {
  return (
    <TabScreen title={useWorkspace()?.name} actions={<SwitchWorkspace />}>
      <Loaded query={useActiveProjects()}>
        {(projects) => (projects.length > 0 ? <Overview projects={projects} /> : <NoProjects />)}
      </Loaded>
    </TabScreen>
  );
}
