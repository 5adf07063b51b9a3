import { ArchivedNotice } from '../../components/common/ArchivedNotice';
import { StackScreen } from '../../components/common/Screen';
import { Loaded, NotLoaded } from '../../components/common/States';
import { NoProjects } from '../../components/dashboard/NoProjects';
import { MetricForm } from '../../components/insights/MetricForm';
import { MetricRow } from '../../components/insights/MetricRow';
import { useMetricPoint } from '../../hooks/data/metrics';
import { useActiveProjects, useFollowWorkspace, useProject } from '../../hooks/data/workspaces';
import { useLastKnown } from '../../hooks/ui/useLastKnown';

function MetricEntry({ id }) {
  const point = useMetricPoint(id);
  const known = useLastKnown(point.data);
  const projects = useActiveProjects();
  useFollowWorkspace(point.data?.workspaceId);
  if (useProject(point.data?.projectId)?.archived) {
    return (
      <StackScreen title="Metric entry">
        <ArchivedNotice />
        <MetricRow point={point.data} />
      </StackScreen>
    );
  }
  if (projects.data?.length > 0 && (!id || known)) {
    return (
      <MetricForm
        point={known}
        isDeleted={Boolean(known) && !point.data}
        projects={projects.data}
      />
    );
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

export const MetricEntryScreen = ({ route: { params } }) => (
  <MetricEntry key={params?.id} id={params?.id} />
);
