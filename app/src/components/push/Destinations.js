import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { DESTINATION_LOOKS } from '../../config/pushLooks';
import { usePermission, useRemoveChannel } from '../../hooks/data/push';
import { useNow } from '../../hooks/ui/useNow';
import { confirm } from '../../services/ui/confirm';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { Row } from '../common/Layout';
import { GroupRow, RowGroup } from '../common/RowGroup';
import { Sheet } from '../common/Sheet';
import { ConfirmAddress } from './ConfirmAddress';
import { describeStatus, lookOf } from './destinationStatus';

const THIS_DEVICE_IS_OFF = {
  denied: 'Notifications are blocked',
  unavailable: 'This browser shows notifications only over HTTPS, or once Watchpost is installed',
  undetermined: 'Notifications are not allowed yet',
};

function ChannelActions({ channel, onConfirm }) {
  const navigation = useNavigation();
  const remove = useRemoveChannel();
  async function askToRemove() {
    const agreed = await confirm({
      title: 'Remove this channel?',
      message: `Nothing more will be sent to ${channel.name}.`,
      action: 'Remove',
      danger: true,
    });
    if (agreed) remove.run(channel.id);
  }
  return (
    <Row gap={0}>
      {channel.status === 'unconfirmed' && (
        <IconButton icon="key-outline" color="link" label="Enter code" onPress={onConfirm} />
      )}
      {channel.status === 'parked' && channel.kind === 'ntfy' && (
        <IconButton
          icon="key-outline"
          color="link"
          label="Enter a new token"
          onPress={() => navigation.navigate('AddChannel', { mend: channel.id })}
        />
      )}
      <IconButton
        icon="trash-outline"
        color="secondary"
        label={`Remove ${channel.name}`}
        onPress={askToRemove}
      />
    </Row>
  );
}

export function Channels({ destinations }) {
  const navigation = useNavigation();
  const now = useNow();
  const [confirmingId, setConfirmingId] = useState(null);
  const channels = destinations.filter(({ kind }) => kind !== 'device');
  const confirming = channels.find(({ id }) => id === confirmingId);
  const close = () => setConfirmingId(null);
  return (
    <>
      <RowGroup title="Channels" note="A channel reaches you when Watchpost is closed.">
        {channels.map((channel) => (
          <GroupRow
            key={channel.id}
            {...lookOf(channel)}
            label={DESTINATION_LOOKS[channel.kind].label}
            detail={`${channel.name}\n${describeStatus(channel, now)}`}
            trailing={
              <ChannelActions channel={channel} onConfirm={() => setConfirmingId(channel.id)} />
            }
          />
        ))}
        <GroupRow
          icon="add"
          tone="blue"
          label="Add a channel"
          onPress={() => navigation.navigate('AddChannel')}
        />
      </RowGroup>
      {confirming && (
        <Sheet title="Confirm address" onClose={close}>
          <ConfirmAddress channel={confirming} onDone={close} />
        </Sheet>
      )}
    </>
  );
}

export function Devices({ destinations }) {
  const now = useNow();
  const { permission, allow } = usePermission();
  const isOff = permission !== 'granted';
  const devices = destinations.filter(
    ({ kind, isThisDevice }) => kind === 'device' && !(isThisDevice && isOff),
  );
  return (
    <RowGroup title="Devices" note="A device gets pushes until it is signed out.">
      {(isOff || !devices.some(({ isThisDevice }) => isThisDevice)) && (
        <GroupRow
          icon={DESTINATION_LOOKS.device.icon}
          label="This device"
          detail={THIS_DEVICE_IS_OFF[permission] ?? 'Not registered with the server yet'}
          trailing={permission === 'undetermined' && <Button small label="Allow" onPress={allow} />}
        />
      )}
      {devices.map((device) => (
        <GroupRow
          key={device.id}
          {...lookOf(device)}
          label={device.isThisDevice ? 'This device' : device.name}
          detail={describeStatus(device, now)}
        />
      ))}
    </RowGroup>
  );
}
