import { StackScreen } from '../../components/common/Screen';
import { Loaded, NotLoaded } from '../../components/common/States';
import { NoProjects } from '../../components/dashboard/NoProjects';
import { MetricForm } from '../../components/insights/MetricForm';
import { useMetricPoint } from '../../hooks/data/metrics';
import { useActiveProjects, useFollowWorkspace } from '../../hooks/data/workspaces';

export function MetricEntryScreen({ route }) {
  const id = route.params?.id;
  const point = useMetricPoint(id);
  const projects = useActiveProjects();
  useFollowWorkspace(point.data?.workspaceId);
  if (projects.data?.length > 0 && (!id || point.data)) {
    return <MetricForm key={id} point={point.data} projects={projects.data} />;
  }
  return (
    <StackScreen title="Metric entry">
      <Loaded query={projects}>
        {({ length }) =>
          length === 0 ? <NoProjects /> : <NotLoaded query={point} what="This value" />
        }
      </Loaded>
    </StackScreen>
  );
}
