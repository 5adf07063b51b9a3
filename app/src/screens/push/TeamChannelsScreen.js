import { IconButton } from '../../components/common/IconButton';
import { Row } from '../../components/common/Layout';
import { GroupRow, RowGroup } from '../../components/common/RowGroup';
import { StackScreen } from '../../components/common/Screen';
import { Loaded } from '../../components/common/States';
import { describeStatus, lookOf } from '../../components/push/destinationStatus';
import { useTeamChannels, useTestTeamChannel } from '../../hooks/data/teamChannels';
import { useNow } from '../../hooks/ui/useNow';

const ABOUT =
  'A team channel hears when an alert opens, comes back, spikes, is acknowledged and is resolved, whoever is on call.';

export function TeamChannelsScreen({ navigation }) {
  const now = useNow();
  const test = useTestTeamChannel();
  const edit = (id) => navigation.navigate('TeamChannelEdit', { id });
  const rowOf = ({ id, name, ...channel }) => (
    <GroupRow
      key={id}
      {...lookOf(channel)}
      label={name}
      detail={describeStatus(channel, now)}
      trailing={
        <Row gap={0}>
          <IconButton
            icon="paper-plane-outline"
            color="link"
            label={`Test ${name}`}
            onPress={() => test.run(id)}
          />
          <IconButton
            icon="create-outline"
            color="secondary"
            label={`Edit ${name}`}
            onPress={() => edit(id)}
          />
        </Row>
      }
    />
  );
  return (
    <StackScreen title="Team channels">
      <Loaded query={useTeamChannels()}>
        {(channels) => (
          <RowGroup note={ABOUT}>
            {channels.map(rowOf)}
            <GroupRow icon="add" tone="blue" label="Add a team channel" onPress={() => edit()} />
          </RowGroup>
        )}
      </Loaded>
    </StackScreen>
  );
}
