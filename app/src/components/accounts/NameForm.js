import { ownName } from '../../../../rules/accounts';
import { useRulesForm } from '../../hooks/ui/useRulesForm';
import { Button } from '../common/Button';
import { ErrorText, FormField } from '../common/Fields';

/** Asks a new account's name. `create` is a `useAction` that takes `{displayName}`. */
export function NameForm({ button, create }) {
  const form = useRulesForm(ownName, { displayName: '' });
  const submit = form.handleSubmit((fields) => create.run(fields));
  return (
    <>
      <FormField
        form={form}
        name="displayName"
        label="Your name"
        autoComplete="name"
        autoCapitalize="words"
        onSubmitEditing={submit}
      />
      <ErrorText error={create.error} />
      <Button label={button} busy={create.busy} onPress={submit} />
    </>
  );
}
