import { StackScreen } from '../../components/common/Screen';
import { useWorkspaceForm, WorkspaceForm } from '../../components/workspaces/WorkspaceForm';
import { useCreateWorkspace } from '../../hooks/data/workspaces';
import { useLeaveGuard } from '../../hooks/ui/useLeaveGuard';

export function NewWorkspaceScreen({ navigation }) {
  const form = useWorkspaceForm();
  const markSaved = useLeaveGuard(form.formState.isDirty);
  const create = useCreateWorkspace(() => {
    markSaved();
    navigation.popTo('Tabs', { screen: 'Dashboard' });
  });
  return (
    <StackScreen title="New workspace">
      <WorkspaceForm form={form} create={create} />
    </StackScreen>
  );
}
