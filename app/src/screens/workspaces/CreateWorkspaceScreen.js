import { newWorkspace } from '../../../../rules/workspaces';
import { Button } from '../../components/common/Button';
import { ErrorText, FormField } from '../../components/common/Fields';
import { WelcomeScreen } from '../../components/common/WelcomeScreen';
import { useRulesForm } from '../../hooks/useRulesForm';
import { useCreateWorkspace } from '../../hooks/workspaces';

export function CreateWorkspaceScreen() {
  const form = useRulesForm(newWorkspace, { name: '', projectName: '' });
  const create = useCreateWorkspace();
  const submit = form.handleSubmit((fields) => create.run(fields));
  return (
    <WelcomeScreen
      title="Create a workspace"
      subtitle="For you alone, or for a team that you invite later."
    >
      <FormField form={form} name="name" label="Workspace name" placeholder="Acme" />
      <FormField
        form={form}
        name="projectName"
        label="First project"
        placeholder="Web"
        onSubmitEditing={submit}
      />
      <ErrorText error={create.error} />
      <Button label="Create workspace" busy={create.busy} onPress={submit} />
    </WelcomeScreen>
  );
}
