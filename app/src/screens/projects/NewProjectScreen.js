import { newProject } from '../../../../rules/workspaces';
import { Button } from '../../components/common/Button';
import { ErrorText, FormField } from '../../components/common/Fields';
import { StackScreen } from '../../components/common/Screen';
import { useCreateProject } from '../../hooks/data/projects';
import { useLeaveGuard } from '../../hooks/ui/useLeaveGuard';
import { useRulesForm } from '../../hooks/ui/useRulesForm';

export function NewProjectScreen({ navigation }) {
  const form = useRulesForm(newProject, { name: '' });
  const markSaved = useLeaveGuard(form.formState.isDirty);
  const create = useCreateProject(({ id }) => {
    markSaved();
    navigation.replace('Connect', { projectId: id });
  });
  const submit = form.handleSubmit((fields) => create.run(fields));
  return (
    <StackScreen title="New project">
      <FormField
        form={form}
        name="name"
        label="Project name"
        placeholder="API"
        hint="An app or service. It gets an ingest key of its own, which is shown once."
        autoFocus
        onSubmitEditing={submit}
      />
      <ErrorText error={create.error} />
      <Button label="Create project" busy={create.busy} onPress={submit} />
    </StackScreen>
  );
}
