import { useNavigation } from '@react-navigation/native';
import { useShownProject } from '../../hooks/data/insights';
import { useActiveProjects, useCan } from '../../hooks/data/workspaces';
import { StackScreen } from './Screen';
import { EmptyState, Loaded } from './States';

/**
 * For a screen that creates something: calls `children` with `wantedId`, or else with the
 * project that the Dashboard shows, or else with any.
 */
export function WithProject({ title, wantedId, children }) {
  const navigation = useNavigation();
  const projects = useActiveProjects();
  const create = { label: 'Create a project', onPress: () => navigation.navigate('NewProject') };
  const canCreate = useCan('manageProjects');
  const [shownId] = useShownProject();
  const project =
    projects.data?.find(({ id }) => id === (wantedId ?? shownId)) ?? projects.data?.[0];
  if (project) return children(project.id);
  return (
    <StackScreen title={title}>
      <Loaded query={projects}>
        {() => (
          <EmptyState
            icon="cube-outline"
            title="No projects yet"
            message="Alerts, work and releases belong to a project, which the owner creates."
            action={canCreate ? create : undefined}
          />
        )}
      </Loaded>
    </StackScreen>
  );
}
