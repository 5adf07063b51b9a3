import { useState } from 'react';
import { CHANNEL_KINDS, newChannel } from '../../../../rules/push';
import { LoopbackNotice } from '../../components/accounts/LoopbackNotice';
import { Button } from '../../components/common/Button';
import { Segmented } from '../../components/common/Chips';
import { ErrorText, FormField } from '../../components/common/Fields';
import { Notice } from '../../components/common/Notice';
import { StackScreen } from '../../components/common/Screen';
import { Text } from '../../components/common/Text';
import { ConfirmAddress } from '../../components/push/ConfirmAddress';
import { SigningSecret } from '../../components/push/SigningSecret';
import { DESTINATION_LOOKS } from '../../config/pushLooks';
import { useAddChannel, useDestinations, usePushPreferences } from '../../hooks/data/push';
import { useGoBack } from '../../hooks/ui/useGoBack';
import { useLeaveGuard } from '../../hooks/ui/useLeaveGuard';
import { useRulesForm } from '../../hooks/ui/useRulesForm';
import { showToast } from '../../services/ui/toast';
import { optionsOf } from '../../utils/options';

const FORMS = {
  ntfy: {
    intro:
      'Rings a locked phone, with a button to acknowledge. Subscribe to a topic on your team’s ntfy server in the ntfy app, and enter it here.',
    fields: [
      {
        name: 'url',
        label: 'Topic address',
        placeholder: 'https://ntfy.example.com/topic',
        hint: 'Whoever can read the topic can press its buttons, so use one of your own.',
        inputMode: 'url',
      },
      {
        name: 'accessToken',
        label: 'Access token',
        hint: 'Only if your ntfy server asks for one.',
        secureTextEntry: true,
      },
    ],
  },
  webhook: {
    intro: 'Posts each push as signed JSON, for a chat bot, a pager or a script of your own.',
    fields: [
      { name: 'url', label: 'Address', placeholder: 'https://example.com/hook', inputMode: 'url' },
    ],
  },
  email: {
    intro: 'Sends each push through this server’s mail account. A code confirms the address first.',
    fields: [
      {
        name: 'address',
        label: 'E-mail address',
        placeholder: 'you@example.com',
        inputMode: 'email',
        autoComplete: 'email',
      },
    ],
  },
};

function AddressCode({ channel, onDone }) {
  const current = useDestinations().data?.find(({ id }) => id === channel.id);
  return (
    <StackScreen title="Confirm address">
      <ConfirmAddress channel={current ?? channel} onDone={onDone} />
    </StackScreen>
  );
}

const NEXT_STEPS = { webhook: SigningSecret, email: AddressCode };

export function AddChannelScreen() {
  const form = useRulesForm(newChannel, { kind: 'ntfy', url: '', accessToken: '', address: '' });
  const { kind, ...typed } = form.watch();
  const [added, setAdded] = useState(null);
  const markSaved = useLeaveGuard(Object.values(typed).some(Boolean));
  const goBack = useGoBack();
  const lacksMail = usePushPreferences().data?.canSendEmail === false && kind === 'email';

  function finish() {
    showToast('Channel added. Send a test push to try it');
    goBack();
  }
  const add = useAddChannel((channel) => {
    markSaved();
    if (NEXT_STEPS[channel.kind]) setAdded(channel);
    else finish();
  });
  const submit = form.handleSubmit((fields) => add.run(fields));

  function chooseKind(chosen) {
    form.clearErrors();
    form.setValue('kind', chosen);
  }

  if (added) {
    const NextStep = NEXT_STEPS[added.kind];
    return <NextStep channel={added} onDone={finish} />;
  }
  const footer = (
    <>
      <ErrorText error={add.error} />
      <Button label="Add channel" busy={add.busy} disabled={lacksMail} onPress={submit} />
    </>
  );
  return (
    <StackScreen title="Add a channel" footer={footer}>
      <Segmented
        label="Kind of channel"
        options={optionsOf(DESTINATION_LOOKS, CHANNEL_KINDS)}
        value={kind}
        onChange={chooseKind}
      />
      <Text color="secondary">{FORMS[kind].intro}</Text>
      {lacksMail ? (
        <Notice>This server sends no e-mail. The operator can set WATCHPOST_SMTP_URL.</Notice>
      ) : (
        FORMS[kind].fields.map((field) => (
          <FormField
            key={kind + field.name}
            form={form}
            autoCapitalize="none"
            autoCorrect={false}
            onSubmitEditing={submit}
            {...field}
          />
        ))
      )}
      <LoopbackNotice what="the links and buttons in a push" />
    </StackScreen>
  );
}
