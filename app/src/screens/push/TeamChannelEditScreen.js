import { useState } from 'react';
import { DEFAULT_PREFERENCES } from '../../../../rules/push';
import { SEVERITIES } from '../../../../rules/severity';
import {
  newTeamChannel,
  TEAM_CHANNEL_KINDS,
  teamChannelChanges,
} from '../../../../rules/teamChannels';
import { LoopbackNotice } from '../../components/accounts/LoopbackNotice';
import { Button } from '../../components/common/Button';
import { ChipField, SegmentedField } from '../../components/common/ChoiceFields';
import { ErrorText, FormField } from '../../components/common/Fields';
import { StackScreen } from '../../components/common/Screen';
import { EmptyState, NotLoaded } from '../../components/common/States';
import { SigningSecret } from '../../components/push/SigningSecret';
import { SEVERITY_LOOKS } from '../../config/alertLooks';
import { DESTINATION_LOOKS } from '../../config/pushLooks';
import {
  useRemoveTeamChannel,
  useSaveTeamChannel,
  useTeamChannels,
} from '../../hooks/data/teamChannels';
import { useProjects } from '../../hooks/data/workspaces';
import { useGoBack } from '../../hooks/ui/useGoBack';
import { useLeaveGuard } from '../../hooks/ui/useLeaveGuard';
import { useRulesForm } from '../../hooks/ui/useRulesForm';
import { confirm } from '../../services/ui/confirm';
import { optionsOf } from '../../utils/options';

const TITLE = 'Team channel';
const BLANK = {
  kind: 'chat',
  url: '',
  minSeverity: DEFAULT_PREFERENCES.minSeverity,
  projectIds: [],
};

const HINTS = {
  chat: 'An incoming webhook of Mattermost, Slack or Discord. It is not shown again.',
  webhook: 'It is sent signed JSON, and is not shown again.',
};

const REMOVE = {
  title: 'Remove this channel?',
  message: 'Nothing more will be posted to it.',
  action: 'Remove',
  danger: true,
};

function ChannelForm({ channel, projects }) {
  const chosen = channel?.projectIds.filter((id) => projects.some((project) => project.id === id));
  const form = useRulesForm(
    channel ? teamChannelChanges : newTeamChannel,
    channel ? { ...channel, projectIds: chosen } : BLANK,
  );
  const [added, setAdded] = useState(null);
  const markSaved = useLeaveGuard(form.formState.isDirty);
  const goBack = useGoBack();
  function finish(saved) {
    markSaved();
    if (saved?.secret) setAdded(saved);
    else goBack();
  }
  const save = useSaveTeamChannel(channel?.id, finish);
  const remove = useRemoveTeamChannel(finish);
  const submit = form.handleSubmit((fields) => save.run(fields));
  if (added) return <SigningSecret channel={added} onDone={goBack} />;

  const footer = (
    <>
      <ErrorText error={save.error} />
      <Button label={channel ? 'Save' : 'Add channel'} busy={save.busy} onPress={submit} />
    </>
  );
  return (
    <StackScreen title={channel?.name ?? TITLE} footer={footer}>
      {!channel && (
        <>
          <FormField
            form={form}
            name="kind"
            label="Kind"
            as={SegmentedField}
            options={optionsOf(DESTINATION_LOOKS, TEAM_CHANNEL_KINDS)}
          />
          <FormField
            form={form}
            name="url"
            label="Address"
            placeholder="https://chat.example.com/hooks/abc123"
            hint={HINTS[form.watch('kind')]}
            inputMode="url"
            autoCapitalize="none"
            autoCorrect={false}
          />
        </>
      )}
      <FormField
        form={form}
        name="minSeverity"
        label="Minimum severity"
        as={ChipField}
        options={optionsOf(SEVERITY_LOOKS, SEVERITIES)}
      />
      {projects.length > 1 && (
        <FormField
          form={form}
          name="projectIds"
          label="Projects"
          hint="With none chosen, it hears of them all."
          as={ChipField}
          multiple
          options={projects.map(({ id, name }) => ({ value: id, label: name }))}
        />
      )}
      <LoopbackNotice what="the links in a post" />
      {channel && (
        <Button
          kind="plain"
          label="Remove channel"
          busy={remove.busy}
          onPress={async () => (await confirm(REMOVE)) && remove.run(channel.id)}
        />
      )}
    </StackScreen>
  );
}

export function TeamChannelEditScreen({ route }) {
  const id = route.params?.id;
  const channels = useTeamChannels();
  const projects = useProjects().data;
  const channel = channels.data?.find((one) => one.id === id);
  if (projects && (channel || !id)) return <ChannelForm channel={channel} projects={projects} />;
  return (
    <StackScreen title={TITLE}>
      {channels.data && projects ? (
        <EmptyState icon="help" title="This channel is gone" message="It has been removed." />
      ) : (
        <NotLoaded query={channels} />
      )}
    </StackScreen>
  );
}
