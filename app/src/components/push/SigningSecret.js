import { Button } from '../common/Button';
import { CopyBlock } from '../common/CopyBlock';
import { Labelled } from '../common/Fields';
import { StackScreen } from '../common/Screen';

export function SigningSecret({ channel, onDone }) {
  return (
    <StackScreen title="Webhook added" footer={<Button label="Done" onPress={onDone} />}>
      <Labelled
        label="Signing secret"
        hint="Shown only now. Your receiver can check each call with it, using any Standard Webhooks library."
      >
        <CopyBlock what="signing secret" text={channel.secret} />
      </Labelled>
    </StackScreen>
  );
}
