import { TabScreen } from '../../components/common/Screen';
import { Loaded } from '../../components/common/States';
import { ConnectCard } from '../../components/connect/ConnectCard';
import { useActiveProjects, useWorkspace } from '../../hooks/workspaces';

export function DashboardScreen() {
  return (
    <TabScreen title={useWorkspace()?.name}>
      <Loaded query={useActiveProjects()}>
        {(projects) =>
          projects.map((project) => <ConnectCard key={project.id} project={project} />)
        }
      </Loaded>
    </TabScreen>
  );
}
