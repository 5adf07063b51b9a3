import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/common/Button';
import { GroupRow, RowGroup } from '../../components/common/RowGroup';
import { StackScreen } from '../../components/common/Screen';
import { EmptyState, Loaded } from '../../components/common/States';
import { useCan, useProjects } from '../../hooks/data/workspaces';
import { useNow } from '../../hooks/ui/useNow';
import { formatAgo } from '../../utils/format';

function ProjectGroup({ title, icon, projects }) {
  const { navigate } = useNavigation();
  const now = useNow();
  if (projects.length === 0) return null;
  return (
    <RowGroup title={title}>
      {projects.map(({ id, name, lastEventAt }) => (
        <GroupRow
          key={id}
          icon={icon}
          label={name}
          detail={lastEventAt ? `Last event ${formatAgo(lastEventAt, now)}` : 'No events yet'}
          onPress={() => navigate('Project', { id })}
        />
      ))}
    </RowGroup>
  );
}

export function ProjectsScreen({ navigation }) {
  const isOwner = useCan('manageProjects');
  const create = () => navigation.navigate('NewProject');
  return (
    <StackScreen
      title="Projects"
      footer={isOwner && <Button label="New project" icon="add" onPress={create} />}
    >
      <Loaded query={useProjects({ staleTime: 0 })}>
        {(projects) => (
          <>
            {projects.length === 0 && (
              <EmptyState
                icon="cube-outline"
                title="No projects yet"
                message={`${isOwner ? 'Create' : 'Ask the owner to create'} one for each app or service.`}
              />
            )}
            <ProjectGroup
              title="Active"
              icon="cube-outline"
              projects={projects.filter(({ archived }) => !archived)}
            />
            <ProjectGroup
              title="Archived"
              icon="archive-outline"
              projects={projects.filter(({ archived }) => archived)}
            />
          </>
        )}
      </Loaded>
    </StackScreen>
  );
}
