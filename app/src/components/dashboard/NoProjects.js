import { useNavigation } from '@react-navigation/native';
import { useCan } from '../../hooks/data/workspaces';
import { EmptyState } from '../common/States';

export function NoProjects() {
  const navigation = useNavigation();
  const canCreate = useCan('manageProjects');
  return (
    <EmptyState
      icon="folder-open-outline"
      title="No projects yet"
      message={
        canCreate
          ? 'A project gathers the alerts, work and releases of one app or service.'
          : 'Ask the owner of this workspace to create one.'
      }
      action={
        canCreate && { label: 'Create a project', onPress: () => navigation.navigate('NewProject') }
      }
    />
  );
}
