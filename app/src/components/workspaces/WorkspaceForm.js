import { newWorkspace } from '../../../../rules/workspaces';
import { useRulesForm } from '../../hooks/ui/useRulesForm';
import { Button } from '../common/Button';
import { ErrorText, FormField } from '../common/Fields';

export const useWorkspaceForm = () => useRulesForm(newWorkspace, { name: '', projectName: '' });

/** `create` is `useCreateWorkspace`. */
export function WorkspaceForm({ form, create }) {
  const submit = form.handleSubmit((fields) => create.run(fields));
  return (
    <>
      <FormField
        form={form}
        name="name"
        label="Workspace name"
        placeholder="Acme"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('projectName')}
      />
      <FormField
        form={form}
        name="projectName"
        label="First project"
        placeholder="Web"
        hint="An app or service whose errors you want to see."
        onSubmitEditing={submit}
      />
      <ErrorText error={create.error} />
      <Button label="Create workspace" busy={create.busy} onPress={submit} />
    </>
  );
}
