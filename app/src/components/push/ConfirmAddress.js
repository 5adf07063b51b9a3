import { confirmationCode } from '../../../../rules/push';
import { useConfirmChannel, useResendCode } from '../../hooks/data/push';
import { useRulesForm } from '../../hooks/ui/useRulesForm';
import { Button } from '../common/Button';
import { ErrorText, FormField } from '../common/Fields';
import { Column } from '../common/Layout';
import { Notice } from '../common/Notice';

/** Takes the code that was mailed to a new e-mail channel. */
export function ConfirmAddress({ channel, onDone }) {
  const form = useRulesForm(confirmationCode, { code: '' });
  const confirm = useConfirmChannel(channel.id, onDone);
  const resend = useResendCode(channel.id);
  const submit = form.handleSubmit((fields) => confirm.run(fields));
  return (
    <Column gap={12}>
      {Boolean(channel.lastError) && (
        <Notice tone="rose" icon="warning">
          The code has not been sent yet, and is being tried again. {channel.lastError}.
        </Notice>
      )}
      <FormField
        form={form}
        name="code"
        label="Code"
        hint={`Enter the 8 digits sent to ${channel.name}. No alert goes there until then.`}
        inputMode="numeric"
        autoComplete="one-time-code"
        onSubmitEditing={submit}
      />
      <ErrorText error={confirm.error} />
      <Button label="Confirm address" busy={confirm.busy} onPress={submit} />
      <Button kind="plain" label="Send the code again" busy={resend.busy} onPress={resend.run} />
    </Column>
  );
}
