import * as z from 'zod';
import { useRulesForm } from '../../hooks/ui/useRulesForm';
import { confirm } from '../../services/ui/confirm';
import { Button } from '../common/Button';
import { ErrorText, FormField } from '../common/Fields';
import { Sheet } from '../common/Sheet';

const DISCARD = {
  title: 'Discard your change?',
  message: 'What you typed has not been saved.',
  action: 'Discard',
  danger: true,
};

/** A sheet with one text field, checked by `rule`. `save` is a `useAction` that takes its value. */
export function FieldSheet({ title, rule, value = '', save, button = 'Save', onClose, ...field }) {
  const form = useRulesForm(z.object({ value: rule }), { value });
  const { isDirty } = form.formState;
  const submit = form.handleSubmit((fields) => save.run(fields.value));
  const close = async () => (!isDirty || (await confirm(DISCARD))) && onClose();
  return (
    <Sheet
      title={title}
      onClose={close}
      footer={<Button label={button} busy={save.busy} onPress={submit} />}
    >
      <FormField form={form} name="value" autoFocus onSubmitEditing={submit} {...field} />
      <ErrorText error={save.error} />
    </Sheet>
  );
}
