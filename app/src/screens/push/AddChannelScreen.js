import { useState } from 'react';
import { CHANNEL_KINDS, newChannel } from '../../../../rules/push';
import { LoopbackNotice } from '../../components/accounts/LoopbackNotice';
import { Button } from '../../components/common/Button';
import { Segmented } from '../../components/common/Chips';
import { ErrorText, FormField } from '../../components/common/Fields';
import { Notice } from '../../components/common/Notice';
import { StackScreen } from '../../components/common/Screen';
import { Text } from '../../components/common/Text';
import { CHANNEL_FORMS } from '../../components/push/channelForms';
import { ConfirmAddress } from '../../components/push/ConfirmAddress';
import { SigningSecret } from '../../components/push/SigningSecret';
import { openInNtfy, TopicReady } from '../../components/push/TopicReady';
import { DESTINATION_LOOKS } from '../../config/pushLooks';
import {
  useAddChannel,
  useDestinations,
  usePushPreferences,
  useSetUpTopic,
} from '../../hooks/data/push';
import { useGoBack } from '../../hooks/ui/useGoBack';
import { useLeaveGuard } from '../../hooks/ui/useLeaveGuard';
import { useRulesForm } from '../../hooks/ui/useRulesForm';
import { phoneSystem } from '../../services/platform/phoneSystem';
import { showToast } from '../../services/ui/toast';
import { optionsOf } from '../../utils/options';

function AddressCode({ channel, onDone }) {
  const current = useDestinations().data?.find(({ id }) => id === channel.id);
  return (
    <StackScreen title="Confirm address">
      <ConfirmAddress channel={current ?? channel} onDone={onDone} />
    </StackScreen>
  );
}

const NEXT_STEPS = { webhook: SigningSecret, email: AddressCode };

/** With `mend`, the id of a parked ntfy channel, it asks for that topic's new token. */
export function AddChannelScreen({ route }) {
  const mended = useDestinations().data?.find(({ id }) => id === route.params?.mend);
  const url = mended?.name ?? '';
  const form = useRulesForm(newChannel, { kind: 'ntfy', url, accessToken: '', address: '' });
  const { kind, ...typed } = form.watch();
  const [added, setAdded] = useState(null);
  const markSaved = useLeaveGuard(Object.values(typed).some((text) => text && text !== url));
  const goBack = useGoBack();
  const { canSendEmail, ntfyUrl } = usePushPreferences().data ?? {};
  const lacksMail = canSendEmail === false && kind === 'email';
  const offersTopic = Boolean(ntfyUrl) && kind === 'ntfy' && !mended;
  const setUp = useSetUpTopic((channel) => {
    markSaved();
    setAdded(channel);
    if (phoneSystem === 'android') openInNtfy(channel);
  });

  function finish() {
    showToast(`${mended ? 'Token saved' : 'Channel added'}. Send a test push to try it`);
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

  if (added?.kind === 'ntfy') return <TopicReady channel={added} onDone={goBack} />;
  if (added) {
    const NextStep = NEXT_STEPS[added.kind];
    return <NextStep channel={added} onDone={finish} />;
  }
  const footer = (
    <>
      <ErrorText error={add.error} />
      <Button
        kind={offersTopic ? 'secondary' : 'primary'}
        label={mended ? 'Save token' : 'Add channel'}
        busy={add.busy}
        disabled={lacksMail}
        onPress={submit}
      />
    </>
  );
  return (
    <StackScreen title={mended ? 'Mend a channel' : 'Add a channel'} footer={footer}>
      {!mended && (
        <Segmented
          label="Kind of channel"
          options={optionsOf(DESTINATION_LOOKS, CHANNEL_KINDS)}
          value={kind}
          onChange={chooseKind}
        />
      )}
      <Text color="secondary">{CHANNEL_FORMS[kind].intro}</Text>
      {offersTopic && (
        <>
          <Button
            icon="flash-outline"
            label="Make my topic"
            busy={setUp.busy}
            onPress={setUp.run}
          />
          <Text variant="small" color="secondary">
            It is made on your team’s ntfy server, and sent a test. Or enter a topic that you have:
          </Text>
        </>
      )}
      {lacksMail ? (
        <Notice>This server sends no e-mail. The operator can set WATCHPOST_SMTP_URL.</Notice>
      ) : (
        CHANNEL_FORMS[kind].fields.map((field) => (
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
